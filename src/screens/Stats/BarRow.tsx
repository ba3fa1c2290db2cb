import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';

interface BarRowProps {
  name: string;
  value: string;
  /** What screen readers say instead of `value`. */
  spokenValue?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color: ColorName;
  leading?: ReactNode;
  /** Puts the bar under the text, for a long name or value. */
  isStacked?: boolean;
}

/** One bar of a chart, which screen readers read as its name and value. */
export function BarRow({
  name,
  value,
  spokenValue = value,
  fraction,
  color,
  leading,
  isStacked = false,
}: BarRowProps) {
  const { t } = useTranslation();
  const isInline = !useLargeText() && !isStacked;
  return (
    <View
      accessible
      role="group"
      aria-label={t('stats.figureLabel', { name, value: spokenValue })}
      style={styles.row}
    >
      <View style={styles.line}>
        {leading}
        <Text variant="subhead" weight="medium" style={styles.name}>
          {name}
        </Text>
        {isInline && (
          <View style={styles.inlineBar}>
            <ProgressBar fraction={fraction} color={color} height={18} />
          </View>
        )}
        <Text
          variant="subhead"
          weight="semibold"
          align="right"
          isTabular
          style={isInline && styles.inlineValue}
        >
          {value}
        </Text>
      </View>
      {!isInline && <ProgressBar fraction={fraction} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, minWidth: 0 },
  inlineBar: { width: '42%' },
  inlineValue: { minWidth: 30 },
});
