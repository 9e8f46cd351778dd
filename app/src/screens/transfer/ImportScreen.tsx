import { StackActions } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { chooseFile } from '../../store/import/importStore';
import ImportSteps from './ImportSteps';
import UndoImport from './UndoImport';

const CHOOSE = { icon: 'folder-open', onPress: () => void chooseFile() } as const;

export default function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  return (
    <Screen title={t('import.title')}>
      <ImportSteps
        again={<Button {...CHOOSE} variant="secondary" label={t('import.chooseAnother')} />}
      >
        <StateCard
          icon="file-import"
          title={t('import.intro.title')}
          message={t('import.intro.message')}
          action={{ ...CHOOSE, label: t('import.choose') }}
        />
        <Button
          variant="secondary"
          icon="paste"
          label={t('paste.title')}
          onPress={() => navigation.dispatch(StackActions.replace('PasteList'))}
        />
        <UndoImport />
      </ImportSteps>
    </Screen>
  );
}
