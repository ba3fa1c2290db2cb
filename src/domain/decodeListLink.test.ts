import fc from 'fast-check';
import { Base64 } from 'js-base64';
import { readFileSync } from 'node:fs';
import { deflate, Inflate } from 'pako';
import { containsListLink, decodeListLink } from './decodeListLink';
import { LIST_LINK_PREFIX, MAX_PAYLOAD_BYTES } from './listLink';
import { fail, succeed } from './result';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 };

const V1_LINK = readFileSync('test/fixtures/list-link-v1.txt', 'utf8').trim();
const V1_BYTES = Base64.toUint8Array(V1_LINK.slice(LIST_LINK_PREFIX.length));
const V1_LIST = {
  name: 'Date night',
  places: [
    {
      name: 'Fig & Tinder',
      location: { lat: 41.89234, lng: -87.63412 },
      cuisines: ['Italian', 'Wine'],
      price: 4,
    },
    {
      name: 'すし 雲',
      location: { lat: 35.66581, lng: 139.77066 },
      cuisines: ['Sushi'],
      price: null,
    },
    {
      name: 'Café Ñandú 🥐',
      location: { lat: -34.60372, lng: -58.38159 },
      cuisines: [],
      price: 1,
    },
  ],
};

const PLACE = { n: 'Lula', lat: 41.9, lng: -87.7, c: [], p: 2 };
const PAYLOAD = { v: 1, name: 'Brunch', places: [PLACE] };

function createLink(json: string): string {
  return LIST_LINK_PREFIX + Base64.fromUint8Array(deflate(json), true);
}

afterEach(() => jest.restoreAllMocks());

it('reads a version 1 link', () => {
  expect(decodeListLink(V1_LINK)).toEqual(succeed(V1_LIST));
});

it.each([
  ['a message around it', `Try these!\n${V1_LINK}\nSee you soon`],
  ['punctuation around it', `(${V1_LINK}).`],
  ['a capitalised scheme', V1_LINK.replace('platemark', 'Platemark')],
  ['standard base64', LIST_LINK_PREFIX + Base64.fromUint8Array(V1_BYTES)],
  [
    'percent-encoded base64',
    LIST_LINK_PREFIX + encodeURIComponent(Base64.fromUint8Array(V1_BYTES)),
  ],
  ['a tracking parameter', `${V1_LINK}&utm_source=chat`],
  ['a list name that looks like a link', `“${LIST_LINK_PREFIX}x” ${V1_LINK}`],
])('reads a link with %s', (_, text) => {
  expect(decodeListLink(text)).toEqual(succeed(V1_LIST));
});

it.each([
  ['another version', { ...PAYLOAD, v: 2 }],
  ['a blank name', { ...PAYLOAD, name: ' ' }],
  ['a name of 41 characters', { ...PAYLOAD, name: 'a'.repeat(41) }],
  ['51 places', { ...PAYLOAD, places: new Array(51).fill(PLACE) }],
  ['no object', null],
])('refuses a payload with %s', (_, payload) => {
  expect(decodeListLink(createLink(JSON.stringify(payload)))).toEqual(
    fail('malformed'),
  );
});

it.each([
  { lat: 90.1 },
  { lng: -180.1 },
  { lat: 0, lng: 0 },
  { lat: '41.9' },
  { p: 5 },
  { c: 'Thai' },
  { n: '' },
  { n: 'a'.repeat(81) },
])('refuses a place with %j', fields => {
  const payload = { ...PAYLOAD, places: [{ ...PLACE, ...fields }] };

  expect(decodeListLink(createLink(JSON.stringify(payload)))).toEqual(
    fail('malformed'),
  );
});

it('refuses a payload that is not JSON', () => {
  expect(decodeListLink(createLink('{"v":1'))).toEqual(fail('malformed'));
});

it('refuses a link that is truncated at any length', () => {
  for (let length = 0; length < V1_LINK.length; length += 1) {
    expect(decodeListLink(V1_LINK.slice(0, length)).ok).toBe(false);
  }
});

it('refuses a link over 32 KB', () => {
  const link = LIST_LINK_PREFIX + 'A'.repeat(32 * 1024);

  expect(decodeListLink(link)).toEqual(fail('tooLarge'));
});

it('stops inflating a short link that holds 10 MB', () => {
  const link = createLink(JSON.stringify(PAYLOAD) + ' '.repeat(10_000_000));
  const onData = jest.spyOn(Inflate.prototype, 'onData');

  const result = decodeListLink(link);

  const byteCount = onData.mock.calls.reduce(
    (sum, [chunk]) => sum + chunk.length,
    0,
  );
  expect(link.length).toBeLessThan(14_000);
  expect(result).toEqual(fail('tooLarge'));
  expect(byteCount).toBe(MAX_PAYLOAD_BYTES);
});

it('never reads a different list from a mutated link', () => {
  fc.assert(
    fc.property(
      fc.nat(V1_LINK.length),
      fc.nat(3),
      fc.string({ unit: 'binary-ascii', maxLength: 3 }),
      (index, removedCount, inserted) => {
        const result = decodeListLink(
          V1_LINK.slice(0, index) +
            inserted +
            V1_LINK.slice(index + removedCount),
        );

        expect([
          succeed(V1_LIST),
          fail('malformed'),
          fail('missing'),
        ]).toContainEqual(result);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('refuses arbitrary JSON without throwing', () => {
  fc.assert(
    fc.property(fc.json(), json => {
      expect(decodeListLink(createLink(json))).toEqual(fail('malformed'));
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  [`Try these: ${V1_LINK}`, true],
  ['platemark://list?d=', true],
  ['platemark://log-visit', false],
  ['https://example.com/list?d=abc', false],
])('containsListLink(%j) is %s', (text, expected) => {
  expect(containsListLink(text)).toBe(expected);
});
