import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStorefront } from '../../hooks/useStorefront';
import { SPACING } from '../../theme/tokens';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { termsUrl } = useStorefront();
  const openUrl = useOpenUrl();
  const links = [
    { label: t('paywall.terms'), onPress: () => openUrl(termsUrl) },
    {
      label: t('paywall.privacy'),
      onPress: () => navigation.navigate('Privacy'),
    },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable
          key={label}
          role="link"
          onPress={onPress}
          style={styles.link}
        >
          <Text
            variant="caption"
            weight="medium"
            color="muted"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    // The touch targets are taller than their labels.
    marginVertical: -SPACING.sm,
  },
  link: { justifyContent: 'center' },
});
