import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { column, radius, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import { acceptTap } from '../controls/doubleTap';
import IconButton from '../controls/IconButton';
import { KeyboardAvoidingView } from '../layout/keyboard';
import ModalLayer from './ModalLayer';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface Props extends SheetProps {
  /** False gives a tall, unpadded sheet, for children that bring their own list. */
  scroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export default function Sheet({ visible, title, onClose, scroll = true, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => acceptTap(event) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            !scroll && styles.tall,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.tall}>
              {title}
            </AppText>
            <IconButton icon="times" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    backgroundColor: palette.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
  },
  tall: { flex: 1 },
  header: { ...row, padding: space.sm, paddingLeft: space.gutter },
  content: { gap: space.md, padding: space.gutter, paddingTop: 0 },
}));
