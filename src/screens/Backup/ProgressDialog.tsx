import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/overlays/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface ProgressDialogProps {
  title: string;
  percent: number;
}

/** Open while it is mounted. The work cannot be cancelled, so Android's back button is ignored. */
export function ProgressDialog({ title, percent }: ProgressDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Dialog
      isOpen
      onClose={() => undefined}
      title={title}
      message={t('backup.keepOpen')}
    >
      <View style={styles.progress}>
        <ProgressBar fraction={percent / 100} label={title} />
        <View aria-hidden style={styles.status}>
          <ActivityIndicator color={colors.muted} />
          <Text variant="label" color="muted" isTabular>
            {t('backup.percent', { percent })}
          </Text>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
