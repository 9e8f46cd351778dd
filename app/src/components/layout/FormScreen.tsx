import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import Screen, { SCROLL_CONTENT, type ScreenFrameProps } from './Screen';

interface Props extends ScreenFrameProps {
  /** Stays at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen with text fields: the focused one is kept clear of the keyboard and the footer. */
export default function FormScreen({ footer, scrollRef, children, ...frame }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...frame} scroll={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        // The keyboard covers the home bar, so the footer gives that inset back.
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: palette.background,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
