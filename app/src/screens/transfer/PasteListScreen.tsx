import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import TextField from '../../components/fields/TextField';
import FormScreen from '../../components/layout/FormScreen';
import { t } from '../../i18n/t';
import { chooseFile, closePreview, useImport } from '../../store/import/importStore';
import {
  pasteFromClipboard,
  previewList,
  usePaste,
  withToday,
} from '../../store/import/pasteStore';
import { useIsTaskRunning } from '../../store/taskStore';
import { MONO_FONT, space } from '../../theme/tokens';
import DayAndPlace from './DayAndPlace';
import ImportSteps from './ImportSteps';

export default function PasteListScreen() {
  const { text, choices } = usePaste();
  const step = useImport(({ preview, finished }) =>
    preview ? 'preview' : finished ? 'result' : 'form',
  );
  const isBusy = useIsTaskRunning();
  const showPreview = (
    <Button
      icon="list"
      label={t('paste.preview')}
      disabled={text.trim() === ''}
      onPress={() => void previewList()}
    />
  );
  const again = t(step === 'preview' ? 'paste.edit' : 'paste.another');

  return (
    <FormScreen title={t('paste.title')} footer={step === 'form' && !isBusy && showPreview}>
      <ImportSteps
        again={<Button variant="secondary" icon="pen" label={again} onPress={closePreview} />}
      >
        <TextField
          multiline
          label={t('paste.list')}
          placeholder={t('paste.example')}
          value={text}
          onChangeText={(typed) => usePaste.setState({ text: typed })}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.list}
        />
        <View style={styles.sources}>
          <Button
            variant="secondary"
            icon="paste"
            label={t('paste.clipboard')}
            onPress={() => void pasteFromClipboard()}
            style={styles.source}
          />
          <Button
            variant="secondary"
            icon="folder-open"
            label={t('import.choose')}
            onPress={() => void chooseFile(withToday(choices))}
            style={styles.source}
          />
        </View>
        <DayAndPlace
          value={withToday(choices)}
          onChange={(change) => usePaste.setState({ choices: { ...choices, ...change } })}
        />
        <AppText variant="small" color="muted">
          {t('paste.hint')}
        </AppText>
      </ImportSteps>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  list: { height: 220, fontFamily: MONO_FONT, fontSize: 13 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1 },
});
