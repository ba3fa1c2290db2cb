import { createPlace } from '../../test/createPlace';
import { createViewport } from '../../test/createViewport';
import {
  clusterPlaces,
  createClusterIndex,
  projectPlaces,
} from './clusterPlaces';
import {
  createMarkers,
  createPinMarker,
  type MarkerStyle,
} from './createMarkers';
import type { Place } from './place';

const STYLE: MarkerStyle = {
  statusColors: { been: '#10B981', want: '#F59E0B' },
  statusLabels: { been: 'Been', want: 'Want' },
  clusterColor: '#006AE0',
  clusterLabelColor: '#FFFFFF',
  clusterNoun: 'places',
  getMediaUri: fileName => `file:///media/${fileName}`,
};

function createPin(fields: Partial<Place>) {
  const place = createPlace('Osteria', { cuisines: ['Italian'], ...fields });
  return createPinMarker(
    { ...place, location: { lat: 41.9, lng: -87.66 } },
    STYLE,
    false,
  );
}

it.each([
  ['been', { color: '#10B981', isBookmarked: false }],
  ['want', { color: '#F59E0B', isBookmarked: true }],
] as const)('marks a %s pin by more than colour', (status, expected) => {
  expect(createPin({ status })).toMatchObject(expected);
});

it('shows the emoji of the cuisine', () => {
  expect(createPin({}).label).toBe('🍝');
});

it('prefers an emoji avatar', () => {
  expect(createPin({ avatar: { kind: 'emoji', emoji: '🐌' } }).label).toBe(
    '🐌',
  );
});

it('shows a photo avatar', () => {
  const pin = createPin({ avatar: { kind: 'photo', fileName: 'a.jpg' } });

  expect(pin.imageUri).toBe('file:///media/a.jpg');
});

describe('createMarkers', () => {
  const location = { lat: 41.9, lng: -87.66 };
  const index = createClusterIndex(
    projectPlaces([createPlace('Osteria', { location })]),
  );
  const getMarker = (lng: number, style = STYLE) => {
    const viewport = createViewport({ center: { ...location, lng }, zoom: 14 });
    return createMarkers(clusterPlaces(index, viewport), style)[0];
  };

  it('reuses a marker that stays in view during a pan', () => {
    const expected = getMarker(-87.66);

    expect(expected).toBeDefined();
    expect(getMarker(-87.65)).toBe(expected);
  });

  it('does not reuse a marker of another style', () => {
    const statusColors = { been: '#000000', want: '#000000' };
    getMarker(-87.66);

    expect(getMarker(-87.66, { ...STYLE, statusColors })?.color).toBe(
      '#000000',
    );
  });
});
