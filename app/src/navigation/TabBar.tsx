import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import AppText from '../components/basics/AppText';
import Icon, { type IconName } from '../components/basics/Icon';
import Touchable from '../components/controls/Touchable';
import { t } from '../i18n/t';
import { themedStyles } from '../theme/themedStyles';
import { centered, column, space } from '../theme/tokens';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Logbook: 'book',
  Fleets: 'plane',
  Live: 'broadcast-tower',
  Map: 'globe-americas',
  Profile: 'user',
};

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const tab = name as keyof TabRoutes;
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          const open = () => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={t(`tabs.${tab}`)}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={ICONS[tab]} size={19} color={color} />
              <AppText
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(`tabs.${tab}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { ...column, flexDirection: 'row' },
  tab: { ...centered, flex: 1, minHeight: 56, gap: space.xs, paddingTop: space.xs },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));
