import { ENTRY_KINDS } from '@spotting/core/entry/fields';
import SectionLabel from '../../components/basics/SectionLabel';
import SegmentedControl from '../../components/controls/SegmentedControl';
import { t } from '../../i18n/t';
import { correctReading, type Preview } from '../../store/import/importStore';
import DayAndPlace from './DayAndPlace';

/** Asks for what some of the rows do not say: their date, their place, or whether they were flown. */
export default function MissingFacts({ preview: { reading, choices } }: { preview: Preview }) {
  const { lacks, likelyKind } = reading;
  if (!lacks.date && !lacks.place && !likelyKind) return null;
  return (
    <>
      <SectionLabel>{t('import.missing')}</SectionLabel>
      <DayAndPlace
        asks={{ ...lacks, place: lacks.place || choices.kind === 'spotted' }}
        value={choices}
        onChange={(change) => void correctReading(change)}
      />
      {likelyKind && (
        <SegmentedControl
          label={t('import.field.kind')}
          options={ENTRY_KINDS.map((value) => ({ value, label: t(`entry.kind.${value}`) }))}
          value={choices.kind ?? likelyKind}
          onChange={(kind) => void correctReading({ kind })}
        />
      )}
    </>
  );
}
