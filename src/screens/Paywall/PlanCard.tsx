import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinWithCommas } from '../../i18n/placeFormatters';
import type { Product } from '../../services/billing';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

export const PLAN_CARD_HEIGHT = 104;

interface PlanCardProps {
  product: Product;
  badge: string | null;
  isSelected: boolean;
  /** Puts the name beside the price, for a card that has the full width. */
  isWide: boolean;
  onPress: () => void;
}

export function PlanCard({
  product,
  badge,
  isSelected,
  isWide,
  onPress,
}: PlanCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`pro.plans.${product.plan}`);
  const period = t(`paywall.plans.period.${product.plan}`);
  return (
    <Touchable
      role="radio"
      aria-label={joinWithCommas([
        name,
        `${product.displayPrice} ${period}`,
        badge,
      ])}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isWide ? styles.wideCard : styles.narrowCard,
        isSelected
          ? { backgroundColor: colors.proTint, borderColor: colors.pro }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {badge !== null && (
        <View
          style={[
            styles.badge,
            isWide && styles.cornerBadge,
            { backgroundColor: colors.pro },
          ]}
        >
          <Text
            variant="micro"
            weight="bold"
            color="onPrimary"
            maxFontSizeMultiplier={1.5}
          >
            {badge}
          </Text>
        </View>
      )}
      <Text
        variant="subhead"
        weight="semibold"
        color={isSelected ? 'pro' : 'text'}
      >
        {name}
      </Text>
      <View style={isWide ? styles.widePrice : styles.narrowPrice}>
        <Text variant="section" align="center">
          {product.displayPrice}
        </Text>
        <Text variant="caption" color="muted">
          {period}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 2, borderRadius: RADII.lg },
  narrowCard: {
    minHeight: PLAN_CARD_HEIGHT,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  wideCard: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  narrowPrice: { alignItems: 'center', gap: 2 },
  widePrice: { flexShrink: 1, alignItems: 'flex-end' },
  cornerBadge: { left: SPACING.lg },
  badge: {
    position: 'absolute',
    top: -11,
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
