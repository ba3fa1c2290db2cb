import { getMapsSearchUrl } from './mapsSearchUrl';

it('searches Apple Maps for the name and the area', () => {
  const place = { name: 'Fig & Tinder', areaName: 'Soho' };

  expect(getMapsSearchUrl(place, 'ios')).toBe(
    'https://maps.apple.com/?q=Fig%20%26%20Tinder%2C%20Soho',
  );
});

it('keeps parentheses as text in a geo URI', () => {
  const place = { name: 'Lula (old)', areaName: null };

  expect(getMapsSearchUrl(place, 'android')).toBe('geo:0,0?q=Lula%20%28old%29');
});
