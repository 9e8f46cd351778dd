import { MAX_PHOTOS_PER_ENTRY } from '@spotting/core/entry/entry';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View, type LayoutChangeEvent } from 'react-native';
import Icon from '../../components/basics/Icon';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import Field from '../../components/fields/Field';
import AddPhotoBox from '../../components/photos/AddPhotoBox';
import PhotoFrame from '../../components/photos/PhotoFrame';
import PhotosLocked from '../../components/photos/PhotosLocked';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail';
import PhotoViewer from '../../components/photos/PhotoViewer';
import { t } from '../../i18n/t';
import { hasCamera } from '../../services/photos/photoPicker';
import { useIsPro } from '../../store/sessionStore';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { column, radius, space } from '../../theme/tokens';
import { useEditor, useEditorState } from './editorContext';
import PhotoNotices from './PhotoNotices';

interface Props {
  /** Picking has added photos or a notice, which may be out of sight below. */
  onGrown: () => void;
}

export default function PhotoSection({ onGrown }: Props) {
  const count = useEditorState(({ draft }) => draft.photoIds.length);
  return useIsPro() ? <Photos onGrown={onGrown} /> : <PhotosLocked count={count} />;
}

function Photos({ onGrown }: Props) {
  const styles = useStyles();
  const { accent } = usePalette();
  const { photos } = useEditor();
  const photoIds = useEditorState(({ draft }) => draft.photoIds);
  const inProgress = useEditorState(
    (state) => state.photosInProgress + (state.draft.picking ? 1 : 0),
  );
  const [viewing, setViewing] = useState<number>();
  const count = photoIds.length;

  const draftId = useEditorState(({ draft }) => draft.id);
  const height = useRef(0);
  const hasPicked = useRef(false);
  useEffect(() => {
    hasPicked.current = false;
  }, [draftId]);
  const addBy = (add: () => Promise<void>) => () => {
    hasPicked.current = true;
    void add();
  };
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (hasPicked.current && layout.height > height.current) onGrown();
    height.current = layout.height;
  };

  const closeAnd = (action: () => unknown) => () => {
    setViewing(undefined);
    action();
  };
  const renderActions = (id: string) => (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="star"
        label={t(id === photoIds[0] ? 'editor.cover' : 'editor.makeCover')}
        disabled={id === photoIds[0]}
        onPress={closeAnd(() => photos.makeCover(id))}
        style={styles.action}
      />
      <Button
        variant="danger"
        icon="trash"
        label={t('editor.removePhoto')}
        onPress={closeAnd(() => photos.remove(id))}
        style={styles.action}
      />
    </View>
  );

  return (
    <View onLayout={measure} style={styles.section}>
      <Field
        label={t('editor.photoCount', { count, limit: MAX_PHOTOS_PER_ENTRY })}
        hint={count > 0 ? t('editor.photoHint') : undefined}
      >
        <View style={styles.grid}>
          {photoIds.map((id, index) => (
            <Touchable
              key={id}
              aria-label={t(index === 0 ? 'editor.coverPhoto' : 'editor.photo', {
                number: index + 1,
              })}
              onPress={() => setViewing(index)}
            >
              <PhotoThumbnail photoId={id} />
              {index === 0 && (
                <View style={styles.coverMark}>
                  <Icon name="star" size={10} color="onAccent" />
                </View>
              )}
            </Touchable>
          ))}
          {Array.from({ length: inProgress }, (_, index) => (
            <PhotoFrame key={index} aria-hidden={false}>
              <ActivityIndicator aria-label={t('editor.storingPhoto')} color={accent} />
            </PhotoFrame>
          ))}
          <AddPhotoBox
            icon="images"
            label={t('editor.add')}
            aria-label={t('editor.addPhotos')}
            onPress={addBy(() => photos.pick())}
          />
          {hasCamera && (
            <AddPhotoBox
              icon="camera"
              label={t('photos.take')}
              onPress={addBy(() => photos.take())}
            />
          )}
        </View>
      </Field>
      <PhotoNotices />
      {viewing !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          startIndex={viewing}
          onClose={() => setViewing(undefined)}
          renderFooter={renderActions}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  coverMark: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    padding: space.xs,
    borderRadius: radius.tag,
    backgroundColor: palette.accent,
  },
  actions: { ...column, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  action: { flex: 1 },
}));
