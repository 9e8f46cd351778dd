import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';

export const listLayout = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: size.floatingClearance },
  notice: { marginHorizontal: space.gutter, marginBottom: space.sm },
  item: { paddingBottom: space.sm },
});
