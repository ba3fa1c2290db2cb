import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ProBadge } from '../../components/ProBadge';
import { RaisedCard } from '../../components/RaisedCard';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { DiaryCounts } from '../../domain/backup/dump';
import { toVisitDate } from '../../domain/visitDate';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmit } from '../../hooks/useSubmit';
import {
  createBackup,
  deliverBackup,
  type Backup,
} from '../../store/actions/backup';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { useIsPro } from '../../store/useIsPro';
import { SPACING } from '../../theme/tokens';
import { DeliveryDialog } from './DeliveryDialog';
import { OmittedMediaBanner } from './OmittedMediaBanner';
import { ProgressDialog } from './ProgressDialog';
import { useCancellableTask } from './useCancellableTask';

function BackupStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastBackupAt = useDiaryState(state => state.settings.lastBackupAt);
  return (
    <View style={styles.status}>
      <IconCircle
        icon={lastBackupAt ? faCircleCheck : faBoxArchive}
        tone={lastBackupAt ? 'been' : 'primary'}
        size={64}
      />
      <View accessible>
        {lastBackupAt !== null && (
          <Text variant="footnote" color="muted" align="center">
            {t('backup.create.last')}
          </Text>
        )}
        <Text variant="title" align="center">
          {lastBackupAt
            ? formatDateTime(toVisitDate(new Date(lastBackupAt)))
            : t('backup.create.never')}
        </Text>
      </View>
      <Text variant="callout" color="muted" align="center">
        {t('backup.create.message')}
      </Text>
    </View>
  );
}

interface BackupCardProps {
  /** Null until they have loaded. */
  counts: DiaryCounts | null;
}

export function BackupCard({ counts }: BackupCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const isPro = useIsPro();
  const { showNotice } = useDialogs();
  const { progress, runTask } = useCancellableTask(
    t('backup.create.cancelled'),
  );
  const [backup, setBackup] = useState<Backup | null>(null);
  const label = t('backup.create.action');

  const { submit: startBackup, isBusy } = useSubmit(async () => {
    const result = await runTask((onProgress, signal) =>
      createBackup(diary, onProgress, signal),
    );
    if (result?.ok) {
      setBackup(result.value);
    } else if (result) {
      void showNotice({
        title: t(`backup.create.${result.error}.title`),
        message: t(`backup.create.${result.error}.message`),
      });
    }
  }, t('backup.create.failed'));

  return (
    <RaisedCard style={styles.card}>
      <BackupStatus />
      {counts && counts.places > 0 && (
        <View style={styles.counts}>
          <Tag label={t('common.placeCount', { count: counts.places })} />
          <Tag label={t('common.visitCount', { count: counts.visits })} />
          {counts.media > 0 && (
            <Tag label={t('backup.mediaCount', { count: counts.media })} />
          )}
        </View>
      )}
      <Button
        label={label}
        aria-label={isPro ? label : t('backup.lockedLabel', { label })}
        onPress={
          isPro
            ? startBackup
            : () => navigation.navigate('Paywall', { feature: 'backup' })
        }
      />
      {!isPro && (
        <View aria-hidden style={styles.badge}>
          <ProBadge />
        </View>
      )}
      {isBusy && (
        <ProgressDialog
          title={t('backup.create.progress')}
          progress={progress}
        />
      )}
      {backup && (
        <DeliveryDialog
          title={t('backup.create.ready')}
          message={t('backup.create.readyMessage')}
          successMessage={t('backup.create.done')}
          icon={faFileZipper}
          fileLabel={t('backup.create.fileLabel')}
          file={backup.file}
          deliver={destination => deliverBackup(diary, backup, destination)}
          onClose={() => setBackup(null)}
        >
          {backup.omittedMedia.length > 0 && (
            <OmittedMediaBanner omittedMedia={backup.omittedMedia} />
          )}
        </DeliveryDialog>
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  status: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  badge: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
