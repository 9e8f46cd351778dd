import type { Entry } from '@spotting/core/entry/entry';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import EntrySummary from '../../components/entries/EntrySummary';
import Card from '../../components/layout/Card';
import Notice from '../../components/status/Notice';
import StatusTag from '../../components/status/StatusTag';
import { useEntryActions } from '../../hooks/useEntryActions';
import { t } from '../../i18n/t';
import { offersOf } from '../../services/logbook/conflictOffers';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';
import { formatAgo } from '../../utils/formatDate';
import AspectChoice from './AspectChoice';
import { COVER, differingAspects } from './conflictChoices';

function Versions({ entry }: { entry: LocalEntry }) {
  const styles = useStyles();
  const { resolve } = useEntryActions();
  /** Which version each aspect is taken from, where it is not the one that won. */
  const [ticked, setTicked] = useState<Record<string, number>>({});
  const versions = offersOf(entry);
  const aspects = differingAspects(versions);
  const isTicking = Object.values(ticked).some(Boolean);
  const keepTicked = () =>
    resolve(
      entry,
      aspects.reduce<Entry>(
        (mixed, { key, take }) => take(mixed, versions[ticked[key] ?? 0] ?? entry),
        entry,
      ),
    );

  return (
    <>
      {versions.map((version, index) => {
        const won = index === 0;
        const name = t(won ? 'conflicts.current' : 'conflicts.lost');
        return (
          <View key={index} role="group" aria-label={name} style={styles.version}>
            <View style={styles.heading}>
              <StatusTag label={name} tone={won ? 'success' : 'accent'} />
              {(won || version.updatedAt !== entry.updatedAt) && (
                <AppText variant="meta" color="muted">
                  {t('conflicts.changed', { when: formatAgo(version.updatedAt) })}
                </AppText>
              )}
            </View>
            {aspects.map((aspect, place) => (
              <AspectChoice
                key={place}
                fact={aspect.describe(version, entry)}
                photoId={aspect === COVER ? version.photoIds[0] : undefined}
                checked={(ticked[aspect.key] ?? 0) === index}
                onPress={() => setTicked({ ...ticked, [aspect.key]: index })}
              />
            ))}
            {!isTicking && (
              <Button
                variant="secondary"
                icon={won ? 'check' : 'exchange-alt'}
                label={t(won ? 'conflicts.keep' : 'conflicts.use')}
                onPress={() => void resolve(entry, version)}
              />
            )}
          </View>
        );
      })}
      {isTicking && (
        <Button icon="check" label={t('conflicts.keepTicked')} onPress={() => void keepTicked()} />
      )}
    </>
  );
}

/** The version that won, then each that lost, showing only where they differ. */
export default function ConflictCard({ entry }: { entry: LocalEntry }) {
  return (
    <Card style={useStyles().card}>
      <EntrySummary entry={entry} />
      {entry.unseenPhotos && <Notice icon="images" message={t('conflicts.unseenPhotos')} />}
      {/* The list reuses its cards, and ticks belong to one entry's versions. */}
      <Versions key={[entry.id, entry.updatedAt, entry.lostEdits?.length].join()} entry={entry} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.md, padding: space.md },
  version: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  heading: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
}));
