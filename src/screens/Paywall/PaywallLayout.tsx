import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { useShortWindow } from '../../hooks/useShortWindow';
import { getColors } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import {
  FeatureIllustration,
  type IllustrationName,
} from './FeatureIllustration';

const GLOW_COLOR = getColors('classic', 'light').pro;

interface PaywallLayoutProps {
  illustration: IllustrationName;
  headline: string;
  subtitle: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  illustration,
  headline,
  subtitle,
  headerAction,
  footer,
  children,
}: PaywallLayoutProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLargeText = useLargeText();
  const isShortWindow = useShortWindow();
  return (
    <Screen
      header={
        <>
          <View style={styles.glow}>
            <Gradient
              colors={[GLOW_COLOR, GLOW_COLOR, GLOW_COLOR]}
              opacities={[1, 0.5, 0]}
            />
          </View>
          <NavigationHeader leading="close">{headerAction}</NavigationHeader>
        </>
      }
      footer={footer}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.hero}>
        {/* The plans and their renewal terms take priority over the illustration. */}
        {!isLargeText && (
          <View style={isShortWindow && styles.smallIllustration}>
            <FeatureIllustration name={illustration} />
          </View>
        )}
        <Text
          variant="footnote"
          weight="semibold"
          align="center"
          style={styles.eyebrow}
        >
          {t('pro.name')}
        </Text>
        <Text role="heading" variant="pageTitle" align="center">
          {headline}
        </Text>
        <Text variant="callout" align="center" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '68%' },
  hero: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  smallIllustration: { marginVertical: -20, transform: [{ scale: 0.7 }] },
  subtitle: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  eyebrow: {
    marginBottom: -SPACING.xs,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});
