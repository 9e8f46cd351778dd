import type { InkName } from '../../theme/ink';
import { centered } from '../../theme/tokens';
import Icon, { type IconName } from '../basics/Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: InkName;
  outline?: boolean;
}

export default function IconButton({
  icon,
  label,
  color = 'text',
  outline,
  style,
  ...props
}: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[centered, style]}>
      <Icon name={icon} size={18} color={color} outline={outline} />
    </Touchable>
  );
}
