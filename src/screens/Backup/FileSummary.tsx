import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

interface FileSummaryProps {
  icon: IconDefinition;
  title: string;
  detail: string;
}

export function FileSummary({ icon, title, detail }: FileSummaryProps) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View accessible style={[styles.file, { backgroundColor: colors.surface }]}>
      {!isLargeText && <Icon icon={icon} size={26} color="primary" />}
      <View style={styles.text}>
        <Text variant="subhead" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
  text: { flex: 1, gap: 2 },
});
