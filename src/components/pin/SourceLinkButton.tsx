import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { getMapsSearchUrl } from '../../domain/mapsSearchUrl';
import type { PlaceDraft } from '../../domain/place';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';

export type LinkedPlace = Pick<PlaceDraft, 'name' | 'areaName' | 'sourceUrl'>;

interface SourceLinkButtonProps {
  place: LinkedPlace;
}

/** Opens the link that a place was saved from, or else searches the maps app for its name. */
export function SourceLinkButton({ place }: SourceLinkButtonProps) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const openUrl = useOpenUrl(t('pin.openSourceFailed'));
  if (!place.sourceUrl && place.name.trim() === '') {
    return null;
  }
  return (
    <Button
      label={t(place.sourceUrl ? 'pin.openSource' : 'pin.findInMaps')}
      icon={faArrowUpRightFromSquare}
      variant="tinted"
      isCompact
      onPress={() =>
        openUrl(place.sourceUrl ?? getMapsSearchUrl(place, platform))
      }
    />
  );
}
