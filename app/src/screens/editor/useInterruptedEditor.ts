import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { interruptedRequest } from '../../store/editor/openEditor';

/** Android may end the app behind the photo picker. The user still comes back to their entry. */
export function useInterruptedEditor(): void {
  const navigation = useNavigation();
  useEffect(() => {
    interruptedRequest().then(
      (request) => request && navigation.navigate('EntryEditor', request),
      reportAs('reopen the editor'),
    );
  }, [navigation]);
}
