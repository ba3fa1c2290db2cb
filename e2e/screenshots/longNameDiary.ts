import type { DiarySeed } from '../../dev/sampleDiary/diarySeed';
import { LONG_NAME } from './steps';

/** List and person names of the maximum length, 40 characters. */
export const LONG_LIST_NAME = 'Anniversaries, birthdays and other feast';
export const LONG_PERSON_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

const LONG_AREA_NAME = 'Saint-Germain-des-Prés Riverside Quarter, Paris';

/** Every name is as long as it can be, amounts are large, and nothing has a photo. */
export const LONG_NAME_DIARY: DiarySeed = {
  rankedPlaces: [
    {
      name: LONG_NAME,
      cuisines: ['Contemporary Northern Mediterranean'],
      price: 4,
      areaName: LONG_AREA_NAME,
      visits: [
        {
          date: '2026-09-12T19:30:00-05:00',
          companions: [LONG_PERSON_NAME, 'Jo'],
          spent: 123_456_789,
        },
        {
          date: '2026-09-19T19:30:00-05:00',
          companions: [LONG_PERSON_NAME],
          spent: 4200,
          currency: 'EUR',
        },
      ],
    },
    {
      name: 'Noodle Almanac',
      cuisines: ['Vietnamese'],
      visits: [{ date: '2026-03-10T12:30:00-05:00', spent: 1850 }],
    },
    { name: 'Larkspindle', category: 'cafe' },
  ],
  places: [{ name: 'Pierogi Comet', location: null }],
  lists: [
    {
      name: LONG_LIST_NAME,
      placeNames: [LONG_NAME, 'Pierogi Comet', 'Larkspindle'],
    },
    { name: 'Lisbon', placeNames: [] },
  ],
};
