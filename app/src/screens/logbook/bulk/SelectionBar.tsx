import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform, View } from 'react-native';
import AppText from '../../../components/basics/AppText';
import Icon, { type IconName } from '../../../components/basics/Icon';
import Touchable from '../../../components/controls/Touchable';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { deleteSelected } from '../../../store/batch/bulkEdit';
import {
  getSelected,
  stopSelecting,
  toggleSelected,
  useAreSelected,
  useSelection,
} from '../../../store/selectionStore';
import { showError } from '../../../store/toastStore';
import { themedStyles } from '../../../theme/themedStyles';
import { centered, radius, size, space } from '../../../theme/tokens';
import { openSheet } from '../OpenSheet';
import ShareMenu from '../share/ShareMenu';
import ChangeMenu from './ChangeMenu';

function stopOnBackButton() {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    stopSelecting();
    return true;
  });
  return () => listener.remove();
}

/** What can be done to the selection. `shown` is what "Select all" takes. */
export default function SelectionBar({ shown }: { shown: readonly LocalEntry[] }) {
  const styles = useStyles();
  const disabled = useSelection(({ ids }) => !ids?.size);
  const areAllSelected = useAreSelected(shown);
  useFocusEffect(stopOnBackButton);
  return (
    <View style={styles.bar}>
      <Action
        icon="check-double"
        label={t(areAllSelected ? 'select.none' : 'select.all')}
        disabled={shown.length === 0}
        onPress={() => toggleSelected(shown)}
      />
      <Action
        icon="pen"
        label={t('select.change')}
        disabled={disabled}
        onPress={() => openSheet(<ChangeMenu entries={getSelected()} />)}
      />
      <Action
        icon="share-square"
        label={t('select.share')}
        disabled={disabled}
        onPress={() => openSheet(<ShareMenu entries={getSelected()} />)}
      />
      <Action
        destructive
        icon="trash"
        label={t('common.delete')}
        disabled={disabled}
        onPress={() => void deleteSelected().catch(showError)}
      />
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  destructive?: boolean;
  onPress: () => void;
}

function Action({ icon, label, destructive, ...press }: ActionProps) {
  return (
    <Touchable aria-label={label} {...press} style={useStyles().action}>
      <Icon name={icon} color={destructive ? 'on:error' : 'on:accent'} />
      <AppText variant="label" center maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderRadius: radius.state,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
    boxShadow: palette.shadow,
  },
  action: { ...centered, flex: 1, gap: 2, minHeight: size.header + space.xs },
}));
