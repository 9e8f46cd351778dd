import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useInks, type InkName } from '../../theme/ink';
import { typography } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: InkName;
  center?: boolean;
}

function AppText({ variant = 'body', color = 'text', center, style, ...props }: AppTextProps) {
  const ink = useInks()[color];
  return <Text {...props} style={[styles[variant], ink, center && styles.center, style]} />;
}

export default memo(AppText);

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } });
