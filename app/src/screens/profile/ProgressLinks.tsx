import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, space } from '../../theme/tokens';

const LINKS = [
  { route: 'Totals', icon: 'chart-bar', label: 'totals.title' },
  { route: 'Badges', icon: 'medal', label: 'badges.title' },
  { route: 'Leaderboard', icon: 'trophy', label: 'leaderboard.title' },
] as const;

/** The screens that say more about the counts. */
export default function ProgressLinks() {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LINKS.map(({ route, icon, label }) => (
        <Touchable
          key={route}
          aria-label={t(label)}
          onPress={() => navigation.navigate(route)}
          style={[styles.link, isTextLarge && styles.wide]}
        >
          <Icon name={icon} color="accent" />
          <AppText variant="meta">{t(label)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  wide: { flexBasis: '45%' },
  link: {
    ...centered,
    flexBasis: '30%',
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: palette.background,
  },
}));
