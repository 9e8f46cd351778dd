import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { choosing } from '../../services/editor/offers';
import { formatDate } from '../../utils/formatDate';
import { describeAircraft } from './describeAircraft';
import { useEditor, useEditorState } from './editorContext';

/** Where the logbook or the lists know the registration as something else, that is a tap away. */
export default function OtherVersions() {
  const { drafts } = useEditor();
  const versions = useEditorState((state) => state.otherVersions);
  return versions.map((version, place) => {
    const { registration, loggedAt } = version;
    const details = describeAircraft(version);
    return (
      <Notice
        key={place}
        message={
          loggedAt
            ? t('editor.loggedAs', { registration, details, date: formatDate(loggedAt) })
            : t('editor.listedAs', { registration, details })
        }
        action={{ label: t('editor.useKnown'), onPress: () => drafts.choose(choosing(version)) }}
      />
    );
  });
}
