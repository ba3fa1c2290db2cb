import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlays/Dialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { joinDetails } from '../../i18n/placeFormatters';
import {
  discardOutputFile,
  type Destination,
  type OutputFile,
} from '../../store/actions/outputFiles';
import { useDiary } from '../../store/DiaryContext';
import { FileSummary } from './FileSummary';
import { formatByteCount } from './formatByteCount';

interface DeliveryDialogProps {
  title: string;
  message?: string;
  successMessage: string;
  icon: IconDefinition;
  fileLabel: string;
  file: OutputFile;
  /** Resolves to false if the user cancels, which keeps the dialog open. */
  deliver: (destination: Destination) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

/** Offers a finished file to the share sheet or the Files app. Cancelling removes the file. */
export function DeliveryDialog({
  title,
  message,
  successMessage,
  icon,
  fileLabel,
  file,
  deliver,
  onClose,
  children,
}: DeliveryDialogProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { formatCount } = useFormatters();
  const { showToast } = useToast();

  const { submit, isBusy } = useSubmit(async (destination: Destination) => {
    if (await deliver(destination)) {
      onClose();
      showToast(successMessage, { tone: 'success' });
    }
  }, t('backup.delivery.failed'));

  function cancelDelivery() {
    // While busy, the system may still be copying the file. The next launch removes it.
    if (!isBusy) {
      void discardOutputFile(diary, file);
    }
    onClose();
  }

  return (
    <Dialog
      isOpen
      onClose={cancelDelivery}
      title={title}
      message={message}
      actions={[
        {
          label: t('common.share'),
          icon: faArrowUpFromBracket,
          isBusy,
          onPress: () => submit('shareSheet'),
        },
        {
          label: t('backup.delivery.save'),
          icon: faFolderOpen,
          variant: 'tinted',
          isBusy,
          onPress: () => submit('files'),
        },
        {
          label: t('common.cancel'),
          variant: 'plain',
          onPress: cancelDelivery,
        },
      ]}
    >
      <FileSummary
        icon={icon}
        title={joinDetails([
          fileLabel,
          formatByteCount(file.byteCount, formatCount),
        ])}
        detail={file.name}
      />
      {children}
    </Dialog>
  );
}
