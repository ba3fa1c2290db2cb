import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { TopicCard } from '../../components/TopicCard';
import type { DiaryCounts } from '../../domain/backup/dump';
import { useSubmit } from '../../hooks/useSubmit';
import { exportCsv, type CsvSubject } from '../../store/actions/exportCsv';
import {
  deliverOutputFile,
  type OutputFile,
} from '../../store/actions/outputFiles';
import { useDiary } from '../../store/DiaryContext';
import { DeliveryDialog } from './DeliveryDialog';
import { ProActionRow } from './ProActionRow';

const SUBJECT_ICONS = { places: faLocationDot, visits: faUtensils };

interface ExportRowProps {
  subject: CsvSubject;
  isEmpty: boolean;
}

function ExportRow({ subject, isEmpty }: ExportRowProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const [file, setFile] = useState<OutputFile | null>(null);
  const { submit: startExport, isBusy } = useSubmit(
    async () => setFile(await exportCsv(diary, subject)),
    t('backup.export.failed'),
  );
  return (
    <>
      <ProActionRow
        feature="export"
        icon={SUBJECT_ICONS[subject]}
        label={t(`backup.export.${subject}.label`)}
        description={t(
          `backup.export.${subject}.${isEmpty ? 'empty' : 'description'}`,
        )}
        isBusy={isBusy}
        isDisabled={isEmpty}
        onPress={startExport}
      />
      {file && (
        <DeliveryDialog
          title={t('backup.export.ready')}
          successMessage={t('backup.export.done')}
          icon={faFileCsv}
          fileLabel={t(`backup.counts.${subject}`)}
          file={file}
          deliver={destination => deliverOutputFile(diary, file, destination)}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}

interface ExportCardProps {
  /** Null until they have loaded. */
  counts: DiaryCounts | null;
}

export function ExportCard({ counts }: ExportCardProps) {
  const { t } = useTranslation();
  return (
    <TopicCard
      icon={faTable}
      title={t('backup.export.title')}
      message={t('backup.export.message')}
    >
      <ExportRow subject="places" isEmpty={counts?.places === 0} />
      <Divider />
      <ExportRow subject="visits" isEmpty={counts?.visits === 0} />
    </TopicCard>
  );
}
