import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../hooks/useSubmit';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';

interface SourceLinkButtonProps {
  url: string;
}

/** Opens the link that a place was saved from. */
export function SourceLinkButton({ url }: SourceLinkButtonProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { submit } = useSubmit(
    () => links.openUrl(url),
    t('pin.openSourceFailed'),
  );
  return (
    <Button
      label={t('pin.openSource')}
      icon={faArrowUpRightFromSquare}
      variant="tinted"
      isCompact
      onPress={submit}
    />
  );
}
