import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themedStyles';
import { column, space } from '../../theme/tokens';
import ScreenHeader from './ScreenHeader';

export interface ScreenFrameProps {
  /** Draws the header, with Back unless the screen is a tab. */
  title?: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  children: ReactNode;
}

interface Props extends ScreenFrameProps {
  /** False for a screen that brings its own list or map: it gets the whole area, unpadded. */
  scroll?: boolean;
  /** Drawn behind everything, out to the edges. */
  backdrop?: ReactNode;
}

/** The frame of every screen: safe areas, the header and a column at most 720 wide. */
export default function Screen({ title, actions, scroll = true, backdrop, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {backdrop}
      {title !== undefined && <ScreenHeader title={title} actions={actions} isTab={isTab} />}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCROLL_CONTENT}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </View>
  );
}

export const SCROLL_CONTENT = {
  ...column,
  flexGrow: 1,
  gap: space.md,
  padding: space.gutter,
  paddingTop: space.xs,
};

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { ...column, flex: 1 },
}));
