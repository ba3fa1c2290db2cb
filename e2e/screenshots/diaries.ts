import { DEFAULT_COORDINATES } from '../../dev/fakes/geolocation';
import type { DiarySeed } from '../../dev/sampleDiary/diarySeed';
import { LONG_NAME } from './steps';

function getNearbyLocation(latOffset: number, lngOffset: number) {
  return {
    lat: DEFAULT_COORDINATES.lat + latOffset,
    lng: DEFAULT_COORDINATES.lng + lngOffset,
  };
}

/** A few places without photos, with the longest texts and with places that lack a rank or a pin. */
export const PHOTOLESS_DIARY: DiarySeed = {
  rankedPlaces: [
    { name: 'El Cometín', cuisines: ['Mexican'], price: 1 },
    {
      name: LONG_NAME,
      cuisines: ['Middle Eastern', 'Mediterranean', 'Wine'],
      price: 4,
      areaName: 'Ukrainian Village, Chicago',
      location: getNearbyLocation(0.001, 0),
      note: 'Go on a weeknight and ask for the table in the courtyard.',
      visits: [
        {
          date: '2026-12-19T19:30:00-06:00',
          companions: ['Maximiliana Featherstonehaugh', 'Theo'],
          dishes: [
            {
              name: 'Slow-roasted lamb shoulder with pomegranate molasses',
              again: true,
            },
            { name: 'Hummus', again: false },
          ],
          spent: 123450,
        },
      ],
    },
    { name: 'Larkspindle', category: 'cafe', price: 1 },
  ],
  places: [
    {
      name: 'Bar Vespertilio',
      category: 'bar',
      cuisines: ['Cocktails'],
      status: 'been',
    },
    {
      name: 'Kelp & Cinder',
      cuisines: ['Sushi'],
      location: getNearbyLocation(-0.002, 0.002),
    },
    {
      name: 'Attic Greens',
      cuisines: ['Salads'],
      location: getNearbyLocation(-0.002, 0.002),
    },
    { name: 'Pierogi Comet', cuisines: ['Polish'], location: null },
  ],
  settings: { mapCamera: { center: DEFAULT_COORDINATES, zoom: 15 } },
};
