import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { awaitsPhotos } from '../../store/editor/draftStore';
import { space } from '../../theme/tokens';
import { useEditorState } from './editorContext';
import type { Save } from './useSave';

export default function SaveBar({ isEdit, onSave }: { isEdit: boolean; onSave: Save }) {
  const trouble = useEditorState((state) => state.storageTrouble);
  // A plain save is too quick for a spinner.
  const busy = useEditorState((state) => state.saving === true && awaitsPhotos(state));
  return (
    <>
      {trouble && (
        <Notice
          tone="error"
          message={t(trouble === 'save' ? 'editor.saveFailed' : 'editor.draftUnkept')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common.save')}
          icon={isEdit ? 'check' : undefined}
          variant={isEdit ? 'primary' : 'secondary'}
          busy={busy}
          onPress={() => onSave('close')}
          style={styles.save}
        />
        {!isEdit && (
          <Button
            label={t('editor.saveAndNext')}
            icon="check"
            busy={busy}
            onPress={() => onSave('next')}
            style={styles.next}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flexGrow: 1 },
  next: { flexGrow: 4, flexShrink: 1 },
});
