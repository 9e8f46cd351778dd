import { isUnidentified } from '@spotting/core/entry/aircraft';
import { ScrollView, View } from 'react-native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Screen, { SCROLL_CONTENT } from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useOtherSightings } from '../../hooks/useSightingsOf';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { useEntry } from '../../store/logbookStore';
import { themedStyles } from '../../theme/themedStyles';
import { row, size, space } from '../../theme/tokens';
import LogButton from '../logbook/LogButton';
import AircraftRecord from './AircraftRecord';
import EntryGallery from './EntryGallery';
import EntryHeading from './EntryHeading';
import EntryNotices from './EntryNotices';
import OtherSightings from './OtherSightings';
import SightingFacts from './SightingFacts';

export default function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>) {
  const styles = useStyles();
  const entry = useEntry(route.params.entryId);
  const { remove } = useEntryActions();
  const toLogbook = () => navigation.popTo('Tabs', { screen: 'Logbook' });

  if (!entry) {
    return (
      <Screen title={t('detail.title')}>
        <StateCard
          icon="question"
          tone="neutral"
          title={t('detail.gone')}
          action={{ label: t('detail.backToLogbook'), onPress: toLogbook }}
        />
      </Screen>
    );
  }

  const deleteAndLeave = async () => {
    if (await remove(entry)) toLogbook();
  };
  return (
    <Screen title={t('detail.title')} scroll={false}>
      <EntryPage
        entry={entry}
        onOpen={({ id }) => navigation.push('EntryDetail', { entryId: id })}
      />
      <View style={styles.actions}>
        {!entry.deletedAt && (
          <>
            <IconButton
              icon="trash"
              color="muted"
              label={t('common.delete')}
              onPress={() => void deleteAndLeave()}
            />
            <Button
              variant="secondary"
              icon="pen"
              label={t('common.edit')}
              onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
              style={styles.edit}
            />
          </>
        )}
      </View>
      <LogButton />
    </Screen>
  );
}

function EntryPage({ entry, onOpen }: { entry: LocalEntry; onOpen: (other: LocalEntry) => void }) {
  const others = useOtherSightings(entry);
  return (
    <ScrollView contentContainerStyle={SCROLL_CONTENT}>
      <EntryGallery entry={entry} />
      <EntryHeading entry={entry} />
      <EntryNotices entry={entry} />
      {!isUnidentified(entry) && <AircraftRecord entry={entry} others={others} />}
      <SightingFacts entry={entry} />
      <OtherSightings entry={entry} others={others} onOpen={onOpen} />
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  // The "+" floats at the end of this row.
  actions: {
    ...row,
    gap: space.sm,
    minHeight: size.floatingClearance,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: size.floatingClearance,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  edit: { flex: 1 },
}));
