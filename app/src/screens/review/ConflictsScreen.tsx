import { t } from '../../i18n/t';
import { getConflicts } from '../../store/logbookStore';
import CardListScreen from './CardListScreen';
import ConflictCard from './ConflictCard';

export default function ConflictsScreen() {
  return (
    <CardListScreen
      title={t('conflicts.title')}
      hint={t('conflicts.hint')}
      empty={{
        icon: 'check',
        tone: 'success',
        title: t('conflicts.empty'),
        message: t('conflicts.emptyHint'),
      }}
      getEntries={getConflicts}
      card={ConflictCard}
    />
  );
}
