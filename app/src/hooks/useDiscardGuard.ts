import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../store/dialogStore';

/** Asks before leaving the screen while it holds changes, by Back, a swipe or Android's button. */
export function useDiscardGuard(hasChanges: boolean, title: string, message?: string): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard({ title, message }).then(
      (isSure) => isSure && navigation.dispatch(data.action),
    );
  });
}
