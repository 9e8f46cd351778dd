import type { Entry } from '@spotting/core/entry/entry';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SectionLabel from '../../components/basics/SectionLabel';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import RowHeading, { timeAndAircraft } from './RowHeading';

const NEAREST = 3;

interface Props {
  /** The likeliest first. */
  targets: readonly Entry[];
  onPick: (entryId: string) => void;
}

/** The entries that a photo can be moved to. */
export default function MoveTargets({ targets, onPick }: Props) {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {targets.length > 0 && <SectionLabel>{t('photos.moveTo')}</SectionLabel>}
      {targets.slice(0, showsAll ? undefined : NEAREST).map((target) => (
        <Card
          key={target.id}
          aria-label={t('photos.moveToEntry', {
            registration: target.registrationRaw,
            details: timeAndAircraft(target),
          })}
          onPress={() => onPick(target.id)}
          style={styles.target}
        >
          <RowHeading entry={target} />
        </Card>
      ))}
      {!showsAll && targets.length > NEAREST && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('photos.anotherEntry')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ target: { paddingVertical: space.sm, marginTop: -space.xs } });
