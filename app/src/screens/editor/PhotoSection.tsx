import { MAX_PHOTOS_PER_ENTRY } from '@spotting/core/entry/entry';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View, type LayoutChangeEvent } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Field from '../../components/fields/Field';
import Icon from '../../components/basics/Icon';
import PhotosLocked from '../../components/photos/PhotosLocked';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail';
import PhotoViewer from '../../components/photos/PhotoViewer';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { useIsPro } from '../../store/sessionStore';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { centered, column, radius, size, space } from '../../theme/tokens';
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
  const pick = () => {
    hasPicked.current = true;
    void photos.pick();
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
            <View key={index} style={styles.box}>
              <ActivityIndicator aria-label={t('editor.storingPhoto')} color={accent} />
            </View>
          ))}
          <Touchable aria-label={t('editor.addPhotos')} onPress={pick} style={styles.box}>
            <Icon name="images" size={18} color="accent" />
            <AppText variant="meta" color="muted">
              {t('editor.add')}
            </AppText>
          </Touchable>
        </View>
      </Field>
      <PhotoNotices />
      {viewing !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          startIndex={viewing}
          onClose={() => setViewing(undefined)}
          renderActions={renderActions}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  section: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  box: {
    ...centered,
    gap: space.xs,
    minWidth: size.thumbnail,
    minHeight: size.thumbnail,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textMuted,
  },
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
