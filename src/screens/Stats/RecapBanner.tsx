import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLargeText } from '../../hooks/useLargeText';
import { GRADIENT_START_COLORS } from '../../theme/colors';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface RecapBannerProps {
  year: number;
}

function BannerButton({ year }: RecapBannerProps) {
  const { t } = useTranslation();
  const { colors, name: themeName } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const title = t('stats.recapTitle', { year });
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('Recap', { year })}
      style={styles.banner}
    >
      <Gradient
        colors={[GRADIENT_START_COLORS[themeName], colors.primary]}
        direction="horizontal"
      />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="section" color="onMedia">
            {title}
          </Text>
          <Text variant="caption" color="onMedia">
            {t('stats.recapMessage')}
          </Text>
        </View>
        {!isLargeText && <IconCircle icon={faPlay} />}
      </View>
    </Touchable>
  );
}

/** Uses the light scheme's colours in both schemes, because only they carry white text. */
export function RecapBanner({ year }: RecapBannerProps) {
  return (
    <ThemeProvider scheme="light">
      <BannerButton year={year} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: RADII.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { flex: 1 },
});
