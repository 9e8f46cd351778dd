import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import IconButton from '../../components/controls/IconButton';
import { useEntryActions } from '../../hooks/useEntryActions';
import { t } from '../../i18n/t';
import { getRecentlyDeleted } from '../../store/logbookStore';
import CardListScreen from './CardListScreen';
import DeletedEntryCard from './DeletedEntryCard';

export default function RecentlyDeletedScreen() {
  const { erase } = useEntryActions();
  const hint = t('deleted.hint', { days: RESTORE_WINDOW_DAYS });
  return (
    <CardListScreen
      title={t('deleted.title')}
      hint={hint}
      empty={{ icon: 'trash-restore', tone: 'neutral', title: t('deleted.empty'), message: hint }}
      getEntries={getRecentlyDeleted}
      card={DeletedEntryCard}
      actionOnAll={(entries) => (
        <IconButton
          icon="trash-alt"
          color="muted"
          label={t('deleted.eraseAll')}
          onPress={() => void erase(entries)}
        />
      )}
    />
  );
}
