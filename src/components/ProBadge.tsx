import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

export function ProBadge() {
  const { t } = useTranslation();
  return <Tag label={t('common.pro')} icon={faCrown} tone="pro" shape="pill" />;
}
