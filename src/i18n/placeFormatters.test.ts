import { createPlaceDraft } from '../domain/place';
import { formatPlaceSummary } from './placeFormatters';

const location = { lat: 41.89, lng: -87.67 };

it('joins the first cuisine, the price and the area', () => {
  const place = createPlaceDraft({
    name: 'Osteria',
    cuisines: ['Italian', 'Pizza'],
    price: 3,
    areaName: 'West Town',
    location,
  });

  expect(formatPlaceSummary(place)).toBe('Italian · $$$ · West Town');
});

it('uses the category of a place without a cuisine', () => {
  const place = createPlaceDraft({ name: 'Lark', category: 'cafe', location });

  expect(formatPlaceSummary(place)).toBe('Café');
});

it('says that a place without a location needs a pin', () => {
  expect(formatPlaceSummary(createPlaceDraft({ name: 'Lark' }))).toBe(
    'Restaurant · Needs a pin',
  );
});

it('leaves the city out of the area', () => {
  const areaName = 'West Town, Chicago';
  const place = createPlaceDraft({ name: 'Lark', areaName, location });

  expect(formatPlaceSummary(place)).toBe('Restaurant · West Town');
});
