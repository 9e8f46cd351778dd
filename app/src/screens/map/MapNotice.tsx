import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Notice from '../../components/status/Notice';
import { space } from '../../theme/tokens';

/** A notice that lies over the top of the map. */
export default function MapNotice(props: ComponentProps<typeof Notice>) {
  return <Notice {...props} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
