import { useNavigation } from '@react-navigation/native';
import type { EntryFilter } from '../services/logbook/entryFilter';
import { NO_FILTER, useLogbookView } from '../store/logbookViewStore';

/** Goes to the Logbook from any screen, showing only what matches. */
export function useShowInLogbook() {
  const navigation = useNavigation();
  return (filter?: Partial<EntryFilter>): void => {
    useLogbookView.setState({ filter: { ...NO_FILTER, ...filter }, asPhotos: false });
    navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true });
  };
}
