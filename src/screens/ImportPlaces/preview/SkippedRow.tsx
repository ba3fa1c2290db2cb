import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import type { SkippedItem } from './previewGroups';

export function SkippedRow({ title, reason, source }: SkippedItem) {
  return (
    <View accessible style={styles.row}>
      <Text variant="headline" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="subhead">{reason}</Text>
      <Text variant="caption" color="muted">
        {source}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md },
});
