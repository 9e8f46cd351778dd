import { MAX_PHOTOS_PER_ENTRY as limit } from '@spotting/core/entry/entry';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { offeredPhotoTime } from '../../services/editor/draftTime';
import type { PhotoTrouble } from '../../store/editor/draftStore';
import { OPEN_SETTINGS } from '../../store/photos/photoAccess';
import { formatDate } from '../../utils/formatDate';
import { joinSentences } from '../../utils/joinText';
import { describeUnreadable } from '../../utils/listNames';
import { useEditor, useEditorState } from './editorContext';

function explain({ denied, full, pickerFailed, leftOut, unreadable, unstored }: PhotoTrouble) {
  return joinSentences(
    denied && t(denied === 'camera' ? 'photos.cameraDenied' : 'editor.photosDenied'),
    full && t('editor.tooManyPhotos', { limit }),
    pickerFailed && t('editor.pickerFailed'),
    leftOut && t('editor.photosLeftOut', { limit, count: leftOut }),
    unreadable && describeUnreadable(unreadable),
    unstored && t('editor.photosUnstored', { count: unstored }),
  );
}

export default function PhotoNotices() {
  const { drafts } = useEditor();
  const trouble = useEditorState((state) => state.photoTrouble);
  const taken = useEditorState(({ draft, values }) => offeredPhotoTime(draft, values.airportIcao));

  return (
    <>
      {trouble && (
        <Notice
          tone="error"
          message={explain(trouble)}
          action={trouble.denied ? OPEN_SETTINGS : undefined}
        />
      )}
      {taken && (
        <Notice
          icon="clock"
          message={t('editor.photoTaken', { date: formatDate(taken.date), time: taken.time })}
          action={{
            label: t('editor.usePhotoTime'),
            onPress: () => drafts.choose({ when: taken }),
          }}
        />
      )}
    </>
  );
}
