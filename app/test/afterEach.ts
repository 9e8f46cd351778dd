import { act } from '@testing-library/react-native';
import { useDialogStore } from '../src/store/dialogStore';
import { dismissToast } from '../src/store/toastStore';

afterEach(() => {
  act(() => {
    dismissToast();
    useDialogStore.setState({ dialog: undefined });
  });
});
