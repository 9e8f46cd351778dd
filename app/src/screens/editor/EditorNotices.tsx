import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT, roomForEntries } from '@spotting/core/entry/freeLimit';
import { registrationKey } from '@spotting/core/entry/registration';
import { useEffect } from 'react';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { knownAircraft } from '../../services/editor/knownAircraft';
import { aircraftSources } from '../../store/editor/aircraftSources';
import { getRoomForEntries, useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';
import { formatDate } from '../../utils/formatDate';
import { describeAircraft } from './describeAircraft';
import { useEditor, useEditorState } from './editorContext';

export default function EditorNotices() {
  const session = useEditor();
  const { restored, isEdit, carriedDate } = useEditorState(({ restored, draft }) => ({
    restored,
    isEdit: draft.original !== undefined,
    carriedDate: draft.chosen.when ? undefined : draft.carried.date,
  }));
  return (
    <>
      {carriedDate && (
        <Notice
          tone="accent"
          icon="calendar-alt"
          message={t('editor.dated', { date: formatDate(carriedDate) })}
          action={{
            label: t('editor.useNow'),
            onPress: () => session.drafts.choose({ when: 'now' }),
          }}
        />
      )}
      {!isEdit && <FreeLimit />}
      {restored && (
        <Notice
          icon="history"
          message={t('editor.restored')}
          action={{ label: t('editor.startOver'), onPress: () => void session.startOver() }}
        />
      )}
      {isEdit && <CorrectedAircraft />}
    </>
  );
}

function FreeLimit() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isFull = useLogbook(({ entries }) => roomForEntries(entries.length, isPro) === 0);
  // Only on opening: the entry that fills the logbook is not followed by a sales pitch.
  useEffect(() => {
    if (navigation.isFocused() && getRoomForEntries() === 0) navigation.navigate('Paywall');
  }, [navigation]);

  if (!isFull) return null;
  return (
    <Notice
      tone="accent"
      icon="crown"
      message={t('editor.full', { limit: FREE_ENTRY_LIMIT })}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

/** A saved airline and type never change by themselves, so a corrected registration offers its own. */
function CorrectedAircraft() {
  const { drafts } = useEditor();
  const { values, original } = useEditorState(({ values, draft }) => ({
    values,
    original: draft.original,
  }));
  const key = registrationKey(values.registrationRaw ?? '');
  const known = key === original?.registrationKey ? undefined : knownAircraft(key, aircraftSources);
  if (!known) return null;
  const { registration, aircraftTypeCode, airlineId = '', operatorName = '' } = known;
  if (aircraftTypeCode === values.aircraftTypeCode && airlineId === (values.airlineId ?? '')) {
    return null;
  }
  return (
    <Notice
      message={t('editor.knownAs', { registration, details: describeAircraft(known) })}
      action={{
        label: t('editor.useKnown'),
        onPress: () => drafts.choose({ aircraftTypeCode, airlineId, operatorName }),
      }}
    />
  );
}
