import { MAX_FLIGHT_NUMBER_LENGTH, MAX_NOTES_LENGTH } from '@spotting/core/entry/fields';
import TextField from '../../components/fields/TextField';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { offeredAirline } from '../../services/editor/offers';
import { operatorLabel } from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';

const COUNT_DOWN_FROM = 100;

export default function DetailFields() {
  const { drafts } = useEditor();
  const { flightNumber, notes, flightProblem, notesProblem, airlineId } = useEditorState(
    ({ draft, values, problems }) => ({
      airlineId: offeredAirline(draft, values),
      flightNumber: values.flightNumber ?? '',
      notes: values.notes ?? '',
      flightProblem: problems.flightNumber,
      notesProblem: problems.notes,
    }),
  );
  // Notes have no `maxLength`, which would cut a paste short without a word.
  const left = MAX_NOTES_LENGTH - notes.length;
  return (
    <>
      <TextField
        label={t('editor.flightNumber')}
        value={flightNumber}
        error={flightProblem}
        onChangeText={(text) => drafts.choose({ flightNumber: text })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_FLIGHT_NUMBER_LENGTH}
      />
      {airlineId && (
        <Notice
          message={t('editor.flightOf', { airline: operatorLabel({ airlineId }) ?? airlineId })}
          action={{
            label: t('editor.useAirline'),
            onPress: () => drafts.choose({ airlineId, operatorName: '' }),
          }}
        />
      )}
      <TextField
        multiline
        label={t('editor.notes')}
        value={notes}
        error={left < 0 ? t('editor.notesOver', { count: -left }) : notesProblem}
        hint={left <= COUNT_DOWN_FROM ? t('editor.notesLeft', { count: left }) : undefined}
        onChangeText={(text) => drafts.choose({ notes: text })}
      />
    </>
  );
}
