import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { column, space } from '../../theme/tokens';

/** A whole page for one card. It needs no provider, so it works before the app has started. */
export default function CenteredPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { backgroundColor: palette.background },
  content: { ...column, flexGrow: 1, justifyContent: 'center', padding: space.lg },
}));
