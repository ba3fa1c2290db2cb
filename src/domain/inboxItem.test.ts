import { createInboxItem } from '../../test/inbox';
import { toPlaceDraft, type InboxItem } from './inboxItem';

const GEO_LINK = 'geo:0,0?q=41.9,-87.6(Osteria)';

function createDraft(fields: Partial<InboxItem>) {
  return toPlaceDraft(createInboxItem(fields));
}

it("prefers the user's name to the link's", () => {
  expect(createDraft({ name: 'Our spot', url: GEO_LINK }).name).toBe(
    'Our spot',
  );
});

it("uses the link's name when the user left it blank", () => {
  expect(createDraft({ name: ' ', url: GEO_LINK }).name).toBe('Osteria');
});

it('names a place without any name "Dropped pin"', () => {
  expect(createDraft({ name: 'Marked Location', lat: 1, lng: 2 }).name).toBe(
    'Dropped pin',
  );
});

it("prefers the map item's coordinates to the link's", () => {
  expect(createDraft({ lat: 1, lng: 2, url: GEO_LINK }).location).toEqual({
    lat: 1,
    lng: 2,
  });
});

it('treats 0,0 as no position', () => {
  expect(createDraft({ name: 'Osteria', lat: 0, lng: 0 }).location).toBeNull();
});

it('keeps text that holds no place in the note', () => {
  expect(
    createDraft({
      name: 'Tip',
      note: 'From Maya',
      text: 'Go early.\nCash only.',
    }),
  ).toMatchObject({
    location: null,
    note: 'From Maya\n\nGo early.\nCash only.',
  });
});

it('does not repeat the name in the note', () => {
  expect(createDraft({ text: 'Osteria' })).toMatchObject({
    name: 'Osteria',
    note: '',
  });
});
