import fc from 'fast-check';
import { getDistanceMeters, type Coordinates } from '../../domain/geo';
import { getCell, getCellRanges } from './grid';

function isCovered(center: Coordinates, point: Coordinates): boolean {
  const cell = getCell(point);
  return getCellRanges(center, getDistanceMeters(center, point) + 1).some(
    ([firstCell, lastCell]) => firstCell <= cell && cell <= lastCell,
  );
}

describe('getCellRanges', () => {
  it('covers every point within the radius', () => {
    const createDegrees = (limit: number) =>
      fc
        .integer({ min: -limit * 1000, max: limit * 1000 })
        .map(value => value / 1000);
    fc.assert(
      fc.property(
        fc.record({ lat: createDegrees(89), lng: createDegrees(179) }),
        fc.record({ lat: createDegrees(1), lng: createDegrees(1) }),
        (center, offset) => {
          const point = {
            lat: center.lat + offset.lat,
            lng: center.lng + offset.lng,
          };
          expect(isCovered(center, point)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([179.95, -179.95])(
    'crosses the antimeridian from longitude %d',
    lng => {
      expect(isCovered({ lat: -16.8, lng }, { lat: -16.8, lng: -lng })).toBe(
        true,
      );
    },
  );

  it.each([89.95, -89.95])('crosses the pole from latitude %d', lat => {
    expect(isCovered({ lat, lng: 10 }, { lat, lng: -170 })).toBe(true);
  });
});
