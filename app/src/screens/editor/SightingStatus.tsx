import { dayOf } from '@spotting/core/entry/entry';
import { isPartialKey, registrationProblem, UNKNOWN } from '@spotting/core/entry/registration';
import AppText from '../../components/basics/AppText';
import { shortPlaceOf } from '../../components/entries/entryLines';
import { t } from '../../i18n/t';
import { clockAt, draftTime } from '../../services/editor/draftTime';
import { keyOf } from '../../services/editor/draftValues';
import type { LogbookIndex } from '../../services/logbook/logbookIndex';
import type { EditorState } from '../../store/editor/draftStore';
import { useLogbook } from '../../store/logbookStore';
import type { InkName } from '../../theme/ink';
import { formatDate } from '../../utils/formatDate';
import { useEditorState } from './editorContext';

type Status = [text: string, ink: InkName];

const isToday = (day: string, airportIcao?: string) =>
  day === clockAt(Date.now(), airportIcao).date;

function aircraftStatus(state: EditorState, index: LogbookIndex): Status | undefined {
  const { draft, values, suggestions } = state;
  const key = keyOf(values);
  if (key === UNKNOWN || isPartialKey(key)) return [t('editor.savesAsUnknown'), 'text'];

  const others = index
    .sightingsOf({ ...values, registrationKey: key })
    .filter(({ id }) => id !== draft.id);
  const [last] = others;
  if (last) {
    const { airportIcao, observedAt } = last;
    const date = isToday(dayOf(last), airportIcao) ? t('editor.seenToday') : formatDate(observedAt);
    const place = shortPlaceOf(last);
    return [t('editor.seen', { count: others.length, date, place }), 'text'];
  }
  // Until it has a type, it may be half typed, or the serial of a service that is not chosen yet.
  const isSettled = values.aircraftTypeCode !== undefined || suggestions.length === 0;
  const isNew = isSettled && !draft.original && !registrationProblem(key);
  return isNew ? [t('editor.new'), 'accent'] : undefined;
}

function dayStatus({ draft, values }: EditorState, index: LogbookIndex): Status {
  const day = dayOf(draftTime(draft, values.airportIcao, Date.now()));
  const count = draft.original ? undefined : index.tally.days.get(day);
  if (!count) return ['', 'muted'];
  const date = formatDate(day);
  const words = isToday(day, values.airportIcao) ? 'editor.countToday' : 'editor.countOn';
  return [t(words, { count, date }), 'muted'];
}

/** Whether the aircraft is new or seen before. Between aircraft, the day's running count. */
export default function SightingStatus() {
  const { open } = useLogbook();
  const [text, ink] = useEditorState((state): Status => {
    if (!open) return ['', 'muted'];
    return aircraftStatus(state, open.index) ?? dayStatus(state, open.index);
  });
  return (
    <AppText aria-live="polite" variant="label" color={ink}>
      {text}
    </AppText>
  );
}
