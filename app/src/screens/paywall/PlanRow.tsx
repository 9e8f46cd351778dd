import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import type { Product } from '../../services/billing/billing';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';

interface Props {
  product: Product;
  checked: boolean;
  onPress: () => void;
}

export default function PlanRow({ product, checked, onPress }: Props) {
  const styles = useStyles();
  const name = t(`paywall.plan.${product.id}`);
  const price = t(`paywall.price.${product.id}`, { price: product.price });
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={`${name}, ${price}`}
      onPress={onPress}
      style={[styles.plan, checked && styles.checked]}
    >
      <Icon
        name={checked ? 'check-circle' : 'circle'}
        outline={!checked}
        size={20}
        color={checked ? 'accent' : 'muted'}
      />
      <AppText variant="strong" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="strong" color={checked ? 'accent' : 'muted'}>
        {price}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  plan: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.accent },
  name: { flexGrow: 1 },
}));
