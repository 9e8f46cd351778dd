import type { SpottingLocation } from '@spotting/core/wire/locations';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import { useBusyAction } from '../../hooks/useBusyAction';
import { deleteLocation, reportLocation } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { confirm } from '../../store/dialogStore';
import { reportPublicText } from '../../store/reportPublicText';
import { showToast } from '../../store/toastStore';
import { space } from '../../theme/tokens';

async function askAndDelete({ id, name }: SpottingLocation) {
  const isSure = await confirm({
    title: t('locations.deleteQuestion', { name }),
    message: t('locations.deleteDetail'),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
  if (!isSure) return;
  await deleteLocation(id);
  showToast({ message: t('locations.deleted', { name }) });
}

interface Props {
  location: SpottingLocation;
  onRename: () => void;
  /** Only the map can move one. */
  onMove?: () => void;
}

/** What its author can do with a location, or else what anyone can. */
export default function LocationActions({ location, onRename, onMove }: Props) {
  const { id, name, createdBy } = location;
  const removal = useBusyAction(() =>
    createdBy ? askAndDelete(location) : reportPublicText(name, () => reportLocation(id)),
  );
  if (!createdBy)
    return <Button variant="plain" icon="flag" label={t('report.action')} {...removal} />;
  return (
    <View style={styles.actions}>
      <Button variant="plain" icon="pen" label={t('locations.rename')} onPress={onRename} />
      {onMove && (
        <Button variant="plain" icon="arrows-alt" label={t('locations.move')} onPress={onMove} />
      )}
      <Button variant="plainDanger" icon="trash" label={t('common.delete')} {...removal} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
  },
});
