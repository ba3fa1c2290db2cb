import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PlaceThumbnail } from '../../components/PlaceThumbnail';
import { RaisedCard } from '../../components/RaisedCard';
import { SHADOWS, SPACING } from '../../theme/tokens';
import { ArtText } from './ArtText';

interface ArtPlaceCardProps {
  subtitle: string;
  trailing?: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Shown below the row. */
  children?: ReactNode;
}

/** The place that recurs in every illustration, as a row on a raised card. */
export function ArtPlaceCard({
  subtitle,
  trailing,
  style,
  children,
}: ArtPlaceCardProps) {
  const { t } = useTranslation();
  return (
    <RaisedCard style={[styles.card, style]}>
      <View style={styles.row}>
        <PlaceThumbnail
          place={{ category: 'restaurant', cuisines: ['Italian'] }}
        />
        <View style={styles.text}>
          <ArtText variant="headline">{t('onboarding.art.pastaName')}</ArtText>
          <ArtText variant="caption" color="muted">
            {subtitle}
          </ArtText>
        </View>
        {trailing}
      </View>
      {children}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 26,
    right: 26,
    gap: SPACING.md,
    padding: SPACING.md,
    boxShadow: SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
