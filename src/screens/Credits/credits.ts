import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faFont } from '@fortawesome/free-solid-svg-icons/faFont';
import { faIcons } from '@fortawesome/free-solid-svg-icons/faIcons';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { MAP_TERMS_URL } from '../../domain/mapProvider';

export const CREDITS = [
  {
    id: 'geoNames',
    icon: faEarthEurope,
    websiteUrl: 'https://www.geonames.org',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    id: 'yandex',
    icon: faMap,
    websiteUrl: 'https://yandex.com/maps/',
    licenseUrl: MAP_TERMS_URL,
  },
  {
    id: 'inter',
    icon: faFont,
    websiteUrl: 'https://rsms.me/inter/',
    licenseUrl: 'https://openfontlicense.org',
  },
  {
    id: 'fontAwesome',
    icon: faIcons,
    websiteUrl: 'https://fontawesome.com',
    licenseUrl: 'https://fontawesome.com/license/free',
  },
  {
    id: 'cldr',
    icon: faCoins,
    websiteUrl: 'https://cldr.unicode.org',
    licenseUrl: 'https://www.unicode.org/license.txt',
  },
] as const;
