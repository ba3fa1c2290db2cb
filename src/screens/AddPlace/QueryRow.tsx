import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/place';
import type { PlaceQuery } from '../../domain/placeQuery';
import { shortenText } from '../../domain/shortenText';

type FilledQuery = Exclude<PlaceQuery, { kind: 'blank' }>;

function describeQuery(query: FilledQuery, t: TFunction) {
  switch (query.kind) {
    case 'name':
      return {
        icon: faPlus,
        label: t('addPlace.addQuery', {
          name: shortenText(query.name, MAX_PLACE_NAME_LENGTH),
        }),
        description: t('addPlace.addQueryHint'),
      };
    case 'listLink':
      return {
        icon: faLayerGroup,
        label: t('addPlace.openList'),
        description: t('addPlace.openListHint'),
      };
    case 'sharedPlace': {
      const { name, location } = query.place;
      return {
        icon: faLink,
        label: name
          ? t('addPlace.addQuery', { name })
          : t(location ? 'addPlace.addPosition' : 'addPlace.addLink'),
        description: location
          ? `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`
          : t('addPlace.linkWithoutPosition'),
      };
    }
  }
}

interface QueryRowProps {
  query: FilledQuery;
  onPress: () => void;
}

/** The first row, which acts on the search text itself. */
export function QueryRow({ query, onPress }: QueryRowProps) {
  const { t } = useTranslation();
  const { icon, ...text } = describeQuery(query, t);
  return (
    <ListRow {...text} leading={<IconCircle icon={icon} />} onPress={onPress} />
  );
}
