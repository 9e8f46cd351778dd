import { ScrollView, View } from 'react-native';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import LogButton from '../logbook/LogButton';
import Screen, { SCROLL_CONTENT } from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { useEntry } from '../../store/logbookStore';
import { themedStyles } from '../../theme/themedStyles';
import { size, space } from '../../theme/tokens';
import { factsOf } from '../../components/entries/entryFacts';
import EntryGallery from './EntryGallery';
import EntryHeading from './EntryHeading';
import EntryNotices from './EntryNotices';
import FactList from '../../components/entries/FactList';
import OtherSightings from './OtherSightings';
import { useEntryActions } from '../../hooks/useEntryActions';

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
      <ScrollView contentContainerStyle={SCROLL_CONTENT}>
        <EntryHeading entry={entry} />
        <EntryNotices entry={entry} />
        <EntryGallery photoIds={entry.photoIds} />
        <Card style={styles.facts}>
          <FactList facts={factsOf(entry).filter(({ value }) => value)} />
        </Card>
        <OtherSightings
          entry={entry}
          onOpen={({ id }) => navigation.push('EntryDetail', { entryId: id })}
        />
      </ScrollView>
      <View style={styles.actions}>
        {!entry.deletedAt && (
          <>
            <Button
              variant="danger"
              icon="trash"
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

const useStyles = themedStyles((palette) => ({
  facts: { paddingVertical: space.xs },
  // The "+" floats at the end of this row.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: space.sm,
    minHeight: size.floatingClearance,
    paddingVertical: space.sm,
    paddingLeft: space.gutter,
    paddingRight: size.floatingClearance,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  edit: { flexGrow: 1 },
}));
