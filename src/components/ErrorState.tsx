import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  title,
  message,
  onRetry,
  secondaryAction,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        <IconCircle icon={faTriangleExclamation} tone="error" size={80} />
      }
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
