import { UNLISTED } from '@spotting/core/reference/records';
import { groupGuesses, type GuessGroup } from '@spotting/core/transfer/previewRows';
import type { NameField } from '@spotting/core/transfer/source';
import { useMemo, useState } from 'react';
import { codeLabel } from '../../components/entries/entryLines';
import SettingsRow from '../../components/layout/SettingsRow';
import AircraftTypeSheet from '../../components/pickers/AircraftTypeSheet';
import AirlineSheet from '../../components/pickers/AirlineSheet';
import AirportSheet from '../../components/pickers/AirportSheet';
import { t } from '../../i18n/t';
import { correctName, type Preview } from '../../store/import/importStore';
import PagedGroup from './PagedGroup';
import { excerpt, rowNames } from './rowNames';

const FIRST = 8;
const ENTRY_FIELDS = {
  airport: 'airportIcao',
  airline: 'airlineId',
  type: 'aircraftTypeCode',
} as const;

type NameGuess = GuessGroup & { field: NameField };

const isName = (guess: GuessGroup): guess is NameGuess => guess.field in ENTRY_FIELDS;

function NameSheet({ guess, onClose }: { guess: NameGuess; onClose: () => void }) {
  const { field, text, code } = guess;
  const onPick = (picked: string, operatorName?: string) =>
    void correctName(field, text, { code: picked, operatorName });
  if (field === 'type') return <AircraftTypeSheet value={code} onPick={onPick} onClose={onClose} />;
  if (field === 'airport') {
    return (
      <AirportSheet allowUnlisted value={code ?? UNLISTED} onPick={onPick} onClose={onClose} />
    );
  }
  return (
    <AirlineSheet
      value={code ? { airlineId: code } : { operatorName: text }}
      onPick={({ airlineId, operatorName }) => onPick(airlineId ?? '', operatorName)}
      onClose={onClose}
    />
  );
}

/** Everything that was unknown or guessed at. A tap corrects a name for all of its rows. */
export default function GuessRows({ preview }: { preview: Preview }) {
  const { reading, match, choices } = preview;
  const guesses = useMemo(() => groupGuesses(match.newRows), [match.newRows]);
  const [picking, setPicking] = useState<NameGuess>();

  return (
    <>
      <PagedGroup title={t('import.guesses')} items={guesses} first={FIRST}>
        {(guess) => {
          const { field, text, code } = guess;
          const correction = isName(guess) && choices.names?.[guess.field]?.get(text);
          const name =
            isName(guess) && code ? codeLabel(ENTRY_FIELDS[guess.field], code) : undefined;
          const meaning = correction
            ? t('import.guess.corrected', {
                name: name ?? correction.operatorName ?? t('pickers.noAirline'),
              })
            : name
              ? t('import.guess.takenFor', { name })
              : t(`import.guess.${field}`);
          return (
            <SettingsRow
              key={field + text}
              icon={correction ? 'check' : 'question-circle'}
              label={excerpt(text)}
              detail={`${meaning}\n${rowNames(guess.rows, reading)}`}
              onPress={isName(guess) ? () => setPicking(guess) : undefined}
            />
          );
        }}
      </PagedGroup>
      {picking && <NameSheet guess={picking} onClose={() => setPicking(undefined)} />}
    </>
  );
}
