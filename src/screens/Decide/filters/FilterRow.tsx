import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { useNarrowWindow } from '../../../hooks/useNarrowWindow';
import { GUTTER } from '../../../theme/tokens';

interface FilterRowProps {
  children: ReactNode;
}

/**
 * Wraps its chips, except in a narrow window, where a second line would push the suggestions
 * out of view. Both layouts use the same elements, so that a resize keeps an open sheet mounted.
 */
export function FilterRow({ children }: FilterRowProps) {
  const { width } = useWindowDimensions();
  const isNarrowWindow = useNarrowWindow();
  return (
    <ChipRow style={styles.fullBleed}>
      <ChipRow
        layout="wrap"
        style={!isNarrowWindow && { maxWidth: width - 2 * GUTTER }}
      >
        {children}
      </ChipRow>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -GUTTER },
});
