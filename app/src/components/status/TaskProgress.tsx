import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n/t';
import { useTasks } from '../../store/taskStore';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Button from '../controls/Button';
import Card from '../layout/Card';
import ProgressBar from './ProgressBar';

/** A bar with Cancel for each task under way, and nothing when there is none. */
export default function TaskProgress({ style }: { style?: StyleProp<ViewStyle> }) {
  return useTasks(({ tasks }) => tasks).map(({ name, label, percent, cancel }) => (
    <Card key={name} style={[styles.card, style]}>
      <View style={styles.progress}>
        <AppText variant="strong" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label={label} value={percent} max={100} />
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { ...row, gap: space.md, paddingVertical: space.md, paddingRight: space.sm },
  progress: { flex: 1, gap: space.sm },
});
