import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLargeText } from '../../hooks/useLargeText';
import { useActivePlan } from '../../store/useActivePlan';
import { getColors } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/tokens';

/** The card looks the same in every theme and scheme. */
const COLORS = getColors('classic', 'light');

interface ProCardProps {
  onPress: () => void;
}

export function ProCard({ onPress }: ProCardProps) {
  const { t } = useTranslation();
  const activePlan = useActivePlan();
  const isLargeText = useLargeText();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Gradient colors={[COLORS.pro, COLORS.primary]} direction="diagonal" />
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <View style={[styles.text, !isLargeText && styles.inlineText]}>
          <View style={styles.titleRow}>
            <Icon icon={faCrown} size={18} color="onMedia" />
            <Text variant="section" color="onMedia" style={styles.title}>
              {t('pro.name')}
            </Text>
          </View>
          <Text variant="subhead" color="onMedia">
            {t(activePlan ? `pro.status.${activePlan}` : 'settings.pro.pitch')}
          </Text>
        </View>
        <View style={styles.pill}>
          <Text variant="subhead" weight="semibold" style={styles.pillLabel}>
            {t(activePlan ? 'settings.pro.manage' : 'settings.pro.upgrade')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADII.lg },
  content: { alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.lg },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
  inlineText: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  pill: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onMedia,
  },
  pillLabel: { color: COLORS.pro },
});
