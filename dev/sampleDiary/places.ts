import type { Price } from '../../src/domain/place';
import type { SampleCuisine } from './menus';

// Every place is invented. The coordinates lie in the named part of Chicago.

export type PlaceRow = [
  name: string,
  cuisine: SampleCuisine,
  price: Price,
  area: string,
  lat: number,
  lng: number,
  visitCount?: number,
];

/** Best first. */
export const RANKED_PLACE_ROWS: PlaceRow[] = [
  ['Fig & Tinder', 'Italian', 4, 'River North', 41.8875, -87.6322, 8],
  ['Osteria Lumachella', 'Italian', 3, 'West Town', 41.9021, -87.6633, 9],
  ['Noodle Almanac', 'Vietnamese', 1, 'Lake View', 41.9438, -87.6584, 8],
  ['El Cometín', 'Mexican', 1, 'Pilsen', 41.858, -87.656, 10],
  ['Red Lantern House', 'Sichuan', 2, 'Chinatown', 41.8549, -87.6376, 5],
  ['Larkspindle', 'Coffee', 1, 'Lincoln Park', 41.9228, -87.6441, 9],
  ['Saffron Ledger', 'Lebanese', 2, 'Avondale', 41.9358, -87.7087, 4],
  ['Kumo Counter', 'Sushi', 4, 'West Loop', 41.8806, -87.6489, 4],
  ['Kelp & Cinder', 'Seafood', 3, 'Goose Island', 41.9014, -87.6475, 4],
  ['Ember Wheel', 'Pizza', 2, 'Wicker Park', 41.9046, -87.6753, 7],
  ['Butter Meridian', 'Bakery', 1, 'Ukrainian Village', 41.8948, -87.6782, 6],
  ['The Velvet Heron', 'Cocktails', 3, 'Logan Square', 41.9242, -87.703, 5],
  ['Tiffin Junction', 'Indian', 2, 'Lake View', 41.9391, -87.6528, 4],
  ['Casa Colibrí', 'Mexican', 2, 'Logan Square', 41.9227, -87.7109, 5],
  ['Moth & Marrow', 'Steak', 4, 'West Loop', 41.8827, -87.6562, 2],
  ['Broth Theory', 'Ramen', 2, 'Bucktown', 41.92, -87.6734, 5],
  ['Sunday Parade', 'Brunch', 2, 'Wicker Park', 41.9054, -87.6775, 4],
  ['Pleat', 'Dim sum', 2, 'Chinatown', 41.8542, -87.6331, 3],
  ['Nonna Tempesta', 'Italian', 2, 'Little Italy', 41.8722, -87.6527, 4],
  ['Little Cellar Door', 'Wine', 3, 'Old Town', 41.907, -87.6353, 3],
  ['Gochu Garden', 'Korean', 2, 'Bridgeport', 41.8347, -87.6546, 3],
  ['Patty Republic', 'Burgers', 1, 'West Town', 41.8932, -87.6632, 4],
  ['Azafrán y Sal', 'Spanish', 3, 'River North', 41.892, -87.6348, 2],
  ['Slow Orbit Coffee', 'Coffee', 1, 'Bucktown', 41.9195, -87.6812, 4],
  ['Tuk Tuk Sonata', 'Thai', 2, 'Lincoln Park', 41.9222, -87.6505, 3],
  ['Sugar Latitude', 'Dessert', 1, 'Old Town', 41.9114, -87.6407, 2],
  ['Maíz Azul', 'Mexican', 1, 'Humboldt Park', 41.8977, -87.7162, 3],
  ['Olive Telegraph', 'Lebanese', 2, 'Hyde Park', 41.7928, -87.5982, 2],
  ['Third Rail Taproom', 'Beer', 2, 'Avondale', 41.9357, -87.7056, 2],
  ['Paper Crane Sushi', 'Sushi', 3, 'Lincoln Park', 41.9201, -87.6438, 2],
  ['Square Deal Pies', 'Pizza', 1, 'Bridgeport', 41.8324, -87.6529, 2],
  ['Lotus Ferry', 'Vietnamese', 1, 'West Loop', 41.8881, -87.6522, 2],
  ['Yolk Radio', 'Brunch', 2, 'Logan Square', 41.9231, -87.7035, 2],
  ['Cardamom Post', 'Indian', 2, 'Hyde Park', 41.8, -87.5979, 1],
  ['Wharf Nine', 'Seafood', 3, 'River North', 41.8884, -87.6368, 1],
  ['Drip Assembly', 'Coffee', 1, 'West Loop', 41.8845, -87.6532, 2],
  ['Griddle Street', 'Burgers', 1, 'Lake View', 41.9365, -87.6529, 1],
  ['Trattoria Girandola', 'Italian', 2, 'Old Town', 41.912, -87.638, 1],
];

export const UNRANKED_PLACE_ROWS: PlaceRow[] = [
  ['Bar Vespertilio', 'Italian', 2, 'Logan Square', 41.9295, -87.7008, 1],
  ['Seoul Ember', 'Korean', 3, 'Wicker Park', 41.9072, -87.6838, 1],
];

export const WANT_PLACE_ROWS: PlaceRow[] = [
  ['Juniper Static', 'Cocktails', 3, 'Ukrainian Village', 41.9011, -87.6789],
  ['Crumb Atlas', 'Bakery', 1, 'Lincoln Park', 41.9244, -87.6557],
  ['Taquería Relámpago', 'Mexican', 1, 'Pilsen', 41.8556, -87.6571],
  ['Omakase Hoshizora', 'Sushi', 4, 'River North', 41.8905, -87.6389],
  ['Forno Civetta', 'Pizza', 2, 'West Town', 41.8918, -87.665],
  ['Mango Monsoon', 'Thai', 2, 'Bucktown', 41.9204, -87.6839],
  ['Quiet Kettle', 'Coffee', 1, 'Goose Island', 41.9028, -87.6484],
  ['Za’atar Window', 'Lebanese', 1, 'West Town', 41.8951, -87.6635],
  ['Peppercorn Opera', 'Sichuan', 2, 'Bridgeport', 41.8397, -87.6456],
  ['Salt Parallel', 'Seafood', 4, 'West Loop', 41.8846, -87.651],
  ['Miso Midnight', 'Ramen', 2, 'Humboldt Park', 41.9033, -87.7162],
  ['Bodega Lunares', 'Spanish', 3, 'Wicker Park', 41.91, -87.677],
  ['Dosa Depot', 'Indian', 1, 'Little Italy', 41.8718, -87.6598],
  ['Amber Hour', 'Wine', 2, 'Logan Square', 41.9297, -87.709],
];

/** Places whose visits have no photos. */
export const NAMES_WITHOUT_PHOTOS = [
  'Larkspindle',
  'The Velvet Heron',
  'Moth & Marrow',
  'Nonna Tempesta',
  'Gochu Garden',
  'Slow Orbit Coffee',
  'Maíz Azul',
  'Olive Telegraph',
  'Paper Crane Sushi',
  'Square Deal Pies',
  'Lotus Ferry',
  'Cardamom Post',
  'Wharf Nine',
  'Drip Assembly',
  'Griddle Street',
  'Trattoria Girandola',
];

export const PLACE_NOTES: Partial<Record<string, string>> = {
  'Fig & Tinder': 'Tables open 30 days ahead. The counter takes walk-ins.',
  'Osteria Lumachella': 'Ask for the chilli oil, and book ahead on Saturdays.',
  'El Cometín': 'Cash only. The green salsa is the hot one.',
  'Juniper Static': 'Maya says to go before seven and sit at the bar.',
  'Crumb Atlas': 'The cardamom buns sell out by ten.',
  'Omakase Hoshizora': 'Eight seats. Save it for a birthday.',
  'Forno Civetta': 'Walked past twice and it smelled incredible.',
};

export const SAMPLE_LISTS = [
  {
    name: 'Date night',
    placeNames: [
      'Fig & Tinder',
      'Osteria Lumachella',
      'Kumo Counter',
      'Kelp & Cinder',
      'The Velvet Heron',
      'Little Cellar Door',
      'Omakase Hoshizora',
    ],
  },
  {
    name: 'When friends visit',
    placeNames: [
      'El Cometín',
      'Ember Wheel',
      'Red Lantern House',
      'Noodle Almanac',
      'Sunday Parade',
      'Patty Republic',
      'Pleat',
      'Taquería Relámpago',
      'Juniper Static',
    ],
  },
  {
    name: 'Slow mornings',
    placeNames: [
      'Butter Meridian',
      'Larkspindle',
      'Yolk Radio',
      'Slow Orbit Coffee',
      'Crumb Atlas',
    ],
  },
];
