import { isPaste, parsePlaceQuery } from './placeQuery';

describe('parsePlaceQuery', () => {
  it('treats whitespace as blank', () => {
    expect(parsePlaceQuery(' \n')).toEqual({ kind: 'blank' });
  });

  it.each(['Fig & Tinder', '7 11', 'Location', 'Pho 75, Arlington'])(
    'keeps "%s" as a name',
    name => {
      expect(parsePlaceQuery(` ${name} `)).toEqual({ kind: 'name', name });
    },
  );

  it('reads a coordinate pair as a position', () => {
    expect(parsePlaceQuery('41.9088, -87.6796')).toMatchObject({
      kind: 'sharedPlace',
      place: { location: { lat: 41.9088, lng: -87.6796 } },
    });
  });

  it('gives a short link no position', () => {
    const sourceUrl = 'https://maps.app.goo.gl/abc123';
    expect(parsePlaceQuery(sourceUrl)).toMatchObject({
      kind: 'sharedPlace',
      place: { location: null, sourceUrl },
    });
  });

  it('finds a list link inside a message', () => {
    const text = 'My list: platemark://list?d=eJyrVg';
    expect(parsePlaceQuery(text)).toEqual({ kind: 'listLink', text });
  });
});

describe('isPaste', () => {
  it('is false for one typed character', () => {
    expect(isPaste('41.9, -8', '41.9, -87')).toBe(false);
  });

  it('is true for several characters at once', () => {
    expect(isPaste('', '41.9, -87.6')).toBe(true);
  });
});
