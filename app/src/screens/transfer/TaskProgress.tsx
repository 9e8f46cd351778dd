import { StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/status/ProgressBar';
import { t } from '../../i18n/t';
import { useImport } from '../../store/importStore';
import { space } from '../../theme/tokens';

export default function TaskProgress() {
  const task = useImport((state) => state.task);
  if (!task) return null;
  const label = t(`import.task.${task.name}`);
  return (
    <Card style={styles.card}>
      <AppText variant="strong" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} value={Math.round(task.share * 100)} max={100} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
