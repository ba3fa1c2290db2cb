import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useNarrowWindow } from '../../hooks/useNarrowWindow';
import { GUTTER, SPACING } from '../../theme/tokens';

interface OnboardingPageProps {
  topic: 'map' | 'ranking' | 'journal' | 'location';
  /** The illustration. */
  children: ReactNode;
}

export function OnboardingPage({ topic, children }: OnboardingPageProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useNarrowWindow();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.page}
    >
      {children}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isNarrowWindow ? 'title' : 'pageTitle'}
          align="center"
        >
          {t(`onboarding.${topic}.title`)}
        </Text>
        <Text
          variant={isNarrowWindow ? 'callout' : 'body'}
          color="muted"
          align="center"
        >
          {t(`onboarding.${topic}.message`)}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: GUTTER },
  // The minimum height keeps the illustrations of all pages the same size.
  text: { minHeight: 128, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
