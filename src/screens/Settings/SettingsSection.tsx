import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { RaisedCard } from '../../components/RaisedCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';

interface SettingsSectionProps {
  title: string;
  /** Rows, which get dividers between them. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <RaisedCard padding="rows">
      <SectionHeader title={title} size="small" style={styles.title} />
      <View style={styles.rows}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.lg },
  rows: { paddingVertical: SPACING.xs },
});
