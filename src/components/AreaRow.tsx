import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import type { Area } from '../services/placeSearch';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

const AREA_ICONS = { neighbourhood: faSignsPost, settlement: faCity };

interface AreaRowProps {
  area: Area;
  onPress: (area: Area) => void;
}

/** A search result from the gazetteer. */
export function AreaRow({ area, onPress }: AreaRowProps) {
  return (
    <ListRow
      label={area.name}
      description={area.description}
      leading={<IconCircle icon={AREA_ICONS[area.kind]} tone="neutral" />}
      onPress={() => onPress(area)}
    />
  );
}
