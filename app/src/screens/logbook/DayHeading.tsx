import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import SectionLabel from '../../components/basics/SectionLabel';
import { useLogbook } from '../../store/logbookStore';
import { formatDayHeading } from '../../utils/formatDate';

function onChanceOfNewDay(check: () => void): () => void {
  const appState = AppState.addEventListener('change', check);
  const stopWatchingLogbook = useLogbook.subscribe(check);
  return () => {
    appState.remove();
    stopWatchingLogbook();
  };
}

const startOfToday = () => dayjs().startOf('day').valueOf();

/** The app may stay open for days, and "Today" has to move on with them. */
export default function DayHeading({ day }: { day: string }) {
  const today = useSyncExternalStore(onChanceOfNewDay, startOfToday);
  return <SectionLabel>{formatDayHeading(day, today)}</SectionLabel>;
}
