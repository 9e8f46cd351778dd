import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n/t';
import { choose } from '../../store/dialogStore';
import { useEditor } from './editorContext';

const askToLeave = () =>
  choose({
    title: t('editor.leaveTitle'),
    message: t('editor.leave'),
    cancelLabel: t('common.keepEditing'),
    choices: [
      { value: 'keep', label: t('editor.keepDraft') },
      { value: 'discard', label: t('common.discard'), destructive: true },
    ],
  });

/** Back, the swipe and Android's button all ask before leaving with changes. */
export function useLeaveGuard(): void {
  const { drafts, photos } = useEditor();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (drafts.closed || !drafts.hasChanges) return drafts.close();
        event.preventDefault();
        Keyboard.dismiss();
        void askToLeave().then(async (answer) => {
          if (!answer) return;
          await (answer === 'discard' ? drafts.finish() : photos.whenStored());
          drafts.close();
          navigation.dispatch(event.data.action);
        });
      }),
    [drafts, photos, navigation],
  );
}
