import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { TaskProgress } from './useCancellableTask';

interface ProgressDialogProps {
  title: string;
  progress: TaskProgress;
}

/** Open while it is mounted. Android's back button cancels too. */
export function ProgressDialog({
  title,
  progress: { percent, isCancelling, cancel },
}: ProgressDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // At 100%, a restore is being committed.
  const canCancel = percent < 100 && !isCancelling;
  return (
    <Dialog
      isOpen
      onClose={canCancel ? cancel : () => undefined}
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
      <Button
        label={t(isCancelling ? 'backup.cancelling' : 'common.cancel')}
        variant="neutral"
        isDisabled={!canCancel}
        onPress={cancel}
      />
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
