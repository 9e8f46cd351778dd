import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import { t } from '../../i18n/t';
import { getRecentlyDeleted } from '../../store/logbookStore';
import CardListScreen from './CardListScreen';
import DeletedEntryCard from './DeletedEntryCard';

export default function RecentlyDeletedScreen() {
  const hint = t('deleted.hint', { days: RESTORE_WINDOW_DAYS });
  return (
    <CardListScreen
      title={t('deleted.title')}
      hint={hint}
      empty={{ icon: 'trash-restore', tone: 'neutral', title: t('deleted.empty'), message: hint }}
      getEntries={getRecentlyDeleted}
      card={DeletedEntryCard}
    />
  );
}
