import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineIcon } from '../../components/InlineIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { AppIconName, ThemeName } from '../../domain/appearance';
import { useLargeText } from '../../hooks/useLargeText';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface AppearanceOptionProps {
  kind: 'theme' | 'icon';
  name: ThemeName | AppIconName;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
  /** The preview. */
  children: ReactNode;
}

export function AppearanceOption({
  kind,
  name,
  isSelected,
  isLocked,
  onPress,
  children,
}: AppearanceOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const label = t(`settings.appearance.names.${name}`);
  const fullLabel = t(`settings.appearance.option.${kind}`, { name: label });
  return (
    <Touchable
      role="radio"
      aria-label={
        isLocked
          ? t('settings.appearance.lockedOption', { name: fullLabel })
          : fullLabel
      }
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isLargeText && styles.wideOption]}
    >
      <View
        aria-hidden
        style={[
          styles.ring,
          { borderColor: isSelected ? colors.primary : colors.card },
          kind === 'icon' && styles.iconRing,
        ]}
      >
        {children}
      </View>
      <View style={styles.caption}>
        {isSelected && <InlineIcon icon={faCheck} size={11} color="primary" />}
        {isLocked && <InlineIcon icon={faLock} size={10} color="pro" />}
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'text'}
          maxFontSizeMultiplier={1.7}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { width: '33.3%', gap: SPACING.xs, paddingHorizontal: 2 },
  wideOption: { width: '50%' },
  ring: { padding: 2, borderWidth: 2, borderRadius: 16 },
  iconRing: { alignSelf: 'center', borderRadius: 18 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
