import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 100;

/** iOS presents no picker or sheet while a modal is still being dismissed. */
export function afterClosing(action: () => void): void {
  if (Platform.OS === 'ios') setTimeout(action, IOS_DISMISSAL_MS);
  else action();
}
