import { Platform } from 'react-native';
import type { IconName } from '../basics/Icon';
import SettingsGroup from '../layout/SettingsGroup';
import SettingsRow from '../layout/SettingsRow';
import Sheet, { type SheetProps } from './Sheet';

// iOS presents no picker or share sheet while a modal is still being dismissed.
const IOS_DISMISSAL_MS = 100;

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress: () => void;
}

interface Props extends SheetProps {
  /** An item that does not apply may be false or undefined. */
  items: readonly (MenuItem | false | undefined)[];
}

/** A sheet of actions. It closes, and then the chosen one runs. */
export default function MenuSheet({ items, ...sheet }: Props) {
  function run({ onPress }: MenuItem) {
    sheet.onClose();
    if (Platform.OS === 'ios') setTimeout(onPress, IOS_DISMISSAL_MS);
    else onPress();
  }
  return (
    <Sheet {...sheet}>
      <SettingsGroup>
        {items.map(
          (item) => item && <SettingsRow key={item.label} {...item} onPress={() => run(item)} />,
        )}
      </SettingsGroup>
    </Sheet>
  );
}
