import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useTranslation } from 'react-i18next';
import type { PlaceStatus } from '../domain/place';
import { Tag } from './Tag';

interface StatusTagProps {
  status: PlaceStatus;
}

export function StatusTag({ status }: StatusTagProps) {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`common.status.${status}`)}
      icon={status === 'want' ? faBookmark : undefined}
      tone={status}
      shape="pill"
    />
  );
}
