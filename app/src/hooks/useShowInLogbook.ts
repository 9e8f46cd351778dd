import { useNavigation } from '@react-navigation/native';
import type { EntryFilter } from '../services/logbook/entrySearch';
import { NO_FILTER, setFilter } from '../store/logbookViewStore';

/** Goes to the Logbook from any screen, showing only what matches. */
export function useShowInLogbook() {
  const navigation = useNavigation();
  return (filter?: Partial<EntryFilter>): void => {
    setFilter(filter ? { ...NO_FILTER, ...filter } : NO_FILTER);
    navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true });
  };
}
