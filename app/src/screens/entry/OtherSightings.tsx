import { useState } from 'react';
import Button from '../../components/controls/Button';
import { routeOf } from '../../components/entries/entryLines';
import KindTag from '../../components/entries/KindTag';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { registrationOf } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { formatObserved } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';
import { airportLabel, operatorLabel } from '../../utils/referenceNames';

const FIRST_FEW = 5;
const MORE = 20;

interface Props {
  entry: LocalEntry;
  others: readonly LocalEntry[];
  onOpen: (entry: LocalEntry) => void;
}

/** Where it was, and its registration or operator only if that was another. */
function circumstancesOf(other: LocalEntry, entry: LocalEntry): string {
  const operator = operatorLabel(other);
  return joinParts(
    routeOf(other) ?? other.placeName ?? airportLabel(other.airportIcao),
    other.registrationKey !== entry.registrationKey &&
      t('detail.registeredAs', { registration: registrationOf(other) }),
    operator !== operatorLabel(entry) && operator,
  );
}

export default function OtherSightings({ entry, others, onOpen }: Props) {
  const [shown, setShown] = useState(FIRST_FEW);
  if (others.length === 0) return null;
  return (
    <>
      <SettingsGroup title={t('detail.otherSightings', { count: others.length })}>
        {others.slice(0, shown).map((other) => (
          <SettingsRow
            key={other.id}
            icon="calendar-day"
            label={formatObserved(other)}
            detail={circumstancesOf(other, entry)}
            trailing={<KindTag small kind={other.kind} />}
            onPress={() => onOpen(other)}
          />
        ))}
      </SettingsGroup>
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
