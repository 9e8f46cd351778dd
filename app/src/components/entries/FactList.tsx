import { View } from 'react-native';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import type { Fact } from './entryFacts';

export default function FactList({ facts }: { facts: readonly Fact[] }) {
  const styles = useStyles();
  return (
    <View>
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.ruled]}>
          <AppText variant="meta" color="muted">
            {label}
          </AppText>
          <AppText selectable color={value ? 'text' : 'muted'}>
            {value || t('common.notSet')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fact: { gap: 2, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
}));
