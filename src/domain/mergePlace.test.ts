import { mergePlace } from './mergePlace';
import { createPlaceDraft, type PlaceDraft } from './place';

function mergeFields(
  existing: Partial<PlaceDraft>,
  incoming: Partial<PlaceDraft>,
) {
  return mergePlace(
    createPlaceDraft({ name: 'Existing', ...existing }),
    createPlaceDraft({ name: 'Incoming', ...incoming }),
  );
}

it('keeps the fields that are filled', () => {
  const existing = { location: { lat: 1, lng: 2 }, price: 1 } as const;

  expect(
    mergeFields(existing, { location: { lat: 3, lng: 4 }, price: 4 }),
  ).toMatchObject({ name: 'Existing', ...existing });
});

it('fills the fields that are empty', () => {
  const incoming = { location: { lat: 3, lng: 4 }, price: 4 } as const;

  expect(mergeFields({}, incoming)).toMatchObject(incoming);
});

it('unites cuisines without repeats', () => {
  expect(
    mergeFields({ cuisines: ['Uzbek'] }, { cuisines: ['uzbek', 'Tea'] })
      .cuisines,
  ).toEqual(['Uzbek', 'Tea']);
});

it('keeps Been over Want', () => {
  expect(mergeFields({ status: 'been' }, { status: 'want' }).status).toBe(
    'been',
  );
});

it('does not append a note that it already has', () => {
  expect(mergeFields({ note: 'One\n\nTwo' }, { note: 'Two' }).note).toBe(
    'One\n\nTwo',
  );
});
