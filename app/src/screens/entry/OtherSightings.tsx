import { useState } from 'react';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import EntryRow from '../../components/entries/EntryRow';
import SectionLabel from '../../components/basics/SectionLabel';
import { t } from '../../i18n/t';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { getSightings, useLogbook } from '../../store/logbookStore';

const FIRST_FEW = 5;
const MORE = 20;

interface Props {
  entry: LocalEntry;
  onOpen: (entry: LocalEntry) => void;
}

export default function OtherSightings({ entry, onOpen }: Props) {
  const sightings = useLogbook(() => getSightings().get(entry.registrationKey));
  const [shown, setShown] = useState(FIRST_FEW);
  const others = sightings?.filter(({ id }) => id !== entry.id) ?? [];

  if (others.length === 0) {
    return entry.deletedAt ? null : (
      <AppText variant="small" color="muted" center>
        {t('detail.onlySighting')}
      </AppText>
    );
  }
  return (
    <>
      <SectionLabel>{t('detail.otherSightings', { count: others.length })}</SectionLabel>
      {others.slice(0, shown).map((other) => (
        <EntryRow key={other.id} entry={other} onPress={onOpen} />
      ))}
      {others.length > shown && (
        <Button
          variant="plain"
          label={t('detail.moreSightings')}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
