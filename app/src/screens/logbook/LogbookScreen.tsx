import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import TaskProgress from '../../components/status/TaskProgress';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { resetLogbookView, useLogbookView } from '../../store/logbookViewStore';
import { stopSelecting, useSelection } from '../../store/selectionStore';
import { row, space } from '../../theme/tokens';
import LogbookFilters from './filters/LogbookFilters';
import LogbookMenu from './LogbookMenu';
import LogbookResults from './LogbookResults';
import OpenSheet, { openSheet } from './OpenSheet';
import SyncGlance from './SyncGlance';
import { useRefusedCount } from './useRefusedCount';

export default function LogbookScreen() {
  const isEmpty = useLogbook(({ entries }) => entries.length === 0);
  const hasRefused = useRefusedCount() > 0;
  const isTextLarge = useIsTextLarge();
  const count = useSelection(({ ids }) => ids?.size);
  // A filter that has outlived its entries would hide the next ones.
  const isOutlived = useLogbookView(({ filter }) => filter.refusedOnly && !hasRefused) || isEmpty;
  useEffect(() => {
    if (isOutlived) resetLogbookView();
  }, [isOutlived]);

  const header =
    count === undefined
      ? {
          title: t('tabs.Logbook'),
          actions: (
            <>
              {!isTextLarge && <SyncGlance />}
              <IconButton
                icon="ellipsis-v"
                label={t('logbook.menu')}
                onPress={() => openSheet(<LogbookMenu />)}
              />
            </>
          ),
        }
      : {
          title: t('select.count', { count }),
          actions: <Button variant="plain" label={t('select.stop')} onPress={stopSelecting} />,
        };

  return (
    <Screen {...header} scroll={false}>
      {isTextLarge && (
        <View style={styles.glance}>
          <SyncGlance />
        </View>
      )}
      {!isEmpty && <LogbookFilters />}
      <TaskProgress style={styles.task} />
      <LogbookResults />
      <OpenSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  glance: { ...row, paddingHorizontal: space.sm },
  task: { marginHorizontal: space.gutter, marginVertical: space.xs },
});
