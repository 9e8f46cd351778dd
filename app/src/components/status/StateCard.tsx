import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { radius, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import type { IconName } from '../basics/Icon';
import IconDisc from '../basics/IconDisc';
import Button from '../controls/Button';
import Card from '../layout/Card';

export interface StateCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; variant?: 'secondary'; onPress: () => void };
}

/** An empty, offline or locked state: what happened, and the one thing to do next. */
export default function StateCard({ icon, tone, title, message, action }: StateCardProps) {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <AppText variant="title" center style={styles.spaced}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" center>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, padding: space.lg, borderRadius: radius.state },
  spaced: { marginTop: space.sm },
  action: { marginTop: space.sm, paddingHorizontal: space.lg, maxWidth: '100%' },
});
