import { useState } from 'react';
import { showError } from '../store/toastStore';

/** The `busy` and `onPress` of a control whose work takes a while. A failure becomes a toast. */
export function useBusyAction(work: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const onPress = () => {
    setBusy(true);
    void work()
      .catch(showError)
      .finally(() => setBusy(false));
  };
  return { busy, onPress };
}
