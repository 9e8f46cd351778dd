import type { IconName } from '../basics/Icon';
import SettingsGroup from '../layout/SettingsGroup';
import SettingsRow from '../layout/SettingsRow';
import { afterClosing } from './afterClosing';
import Sheet, { type SheetProps } from './Sheet';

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
    afterClosing(onPress);
  }
  return (
    <Sheet {...sheet}>
      <SettingsGroup>
        {items.map(
          (item) =>
            item && (
              <SettingsRow key={item.label} {...item} chevron={false} onPress={() => run(item)} />
            ),
        )}
      </SettingsGroup>
    </Sheet>
  );
}
