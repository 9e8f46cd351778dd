import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { useEditorState } from './editorContext';
import type { Save } from './useSave';

export default function SaveBar({ isEdit, onSave }: { isEdit: boolean; onSave: Save }) {
  const trouble = useEditorState((state) => state.storageTrouble);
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
          onPress={() => onSave('close')}
          style={styles.save}
        />
        {!isEdit && (
          <Button
            label={t('editor.saveAndNext')}
            icon="check"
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
