import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { PRO_PLANS, type ProPlan } from '../../domain/entitlement';
import { getYearlySavingPercent } from '../../domain/yearlySaving';
import { useLargeText } from '../../hooks/useLargeText';
import type { Product } from '../../services/billing';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

/** A longer price, such as `Rp 799.000,00`, does not fit a third of a 320 dp screen. */
const MAX_COLUMN_PRICE_LENGTH = 7;

interface PlanPickerProps {
  products: readonly Product[];
  selectedProduct: Product;
  /** Left out of the choices. */
  activePlan: ProPlan | null;
  onSelect: (plan: ProPlan) => void;
}

export function PlanPicker({
  products,
  selectedProduct,
  activePlan,
  onSelect,
}: PlanPickerProps) {
  const { t } = useTranslation();
  const isStacked =
    useLargeText() ||
    products.some(
      product => product.displayPrice.length > MAX_COLUMN_PRICE_LENGTH,
    );

  function getBadge({ plan, priceMicros }: Product): string | null {
    const monthly = products.find(product => product.plan === 'monthly');
    const percent =
      plan === 'yearly' && monthly
        ? getYearlySavingPercent(monthly.priceMicros, priceMicros)
        : null;
    return percent === null ? null : t('paywall.plans.saving', { percent });
  }

  return (
    <View style={styles.container}>
      <View
        role="radiogroup"
        aria-label={t('paywall.plans.label')}
        style={isStacked ? styles.stack : styles.columns}
      >
        {products
          .filter(({ plan }) => plan !== activePlan)
          .map(product => (
            <View key={product.plan} style={!isStacked && styles.column}>
              <PlanCard
                product={product}
                badge={getBadge(product)}
                isSelected={product === selectedProduct}
                isWide={isStacked}
                onPress={() => onSelect(product.plan)}
              />
            </View>
          ))}
      </View>
      <Text variant="caption" align="center">
        {t(`paywall.plans.billing.${selectedProduct.plan}`, {
          price: selectedProduct.displayPrice,
        })}
      </Text>
    </View>
  );
}

export function PlanPickerSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('paywall.plans.loading')}
      style={styles.container}
    >
      <View style={styles.columns}>
        {PRO_PLANS.map(plan => (
          <View
            key={plan}
            style={[styles.skeleton, { backgroundColor: colors.card }]}
          >
            {plan === 'yearly' && (
              <ActivityIndicator aria-hidden color={colors.pro} />
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" align="center">
        {t('paywall.plans.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginTop: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  stack: { gap: SPACING.lg },
  skeleton: {
    flex: 1,
    height: PLAN_CARD_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADII.lg,
  },
});
