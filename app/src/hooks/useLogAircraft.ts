import { useNavigation } from '@react-navigation/native';
import type { EntryFields } from '@spotting/core/entry/fields';
import { getRoomForEntries } from '../store/logbookStore';

/** Opens the editor for a new entry, or the Paywall when the free logbook is full. */
export function useLogAircraft(): (prefill?: Partial<EntryFields>) => void {
  const navigation = useNavigation();
  return (prefill) => {
    if (getRoomForEntries() > 0) navigation.navigate('EntryEditor', prefill && { prefill });
    else navigation.navigate('Paywall');
  };
}
