import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProBadge } from '../../components/ProBadge';
import { RaisedCard } from '../../components/RaisedCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsPro } from '../../store/useIsPro';
import { SPACING } from '../../theme/tokens';

interface OptionGroupProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export function OptionGroup({ title, hint, children }: OptionGroupProps) {
  const isPro = useIsPro();
  return (
    <RaisedCard>
      <SectionHeader title={title}>{!isPro && <ProBadge />}</SectionHeader>
      <Text variant="caption" color="muted">
        {hint}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {children}
      </View>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginTop: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
});
