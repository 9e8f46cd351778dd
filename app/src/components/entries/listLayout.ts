import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';

export const listLayout = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: size.floatingClearance },
  item: { paddingBottom: space.sm },
  notice: { marginBottom: space.sm },
});
