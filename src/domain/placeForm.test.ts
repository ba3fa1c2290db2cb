import { createPlaceDraft } from './place';
import {
  createPlaceFormSchema,
  getPlaceEdits,
  toPlaceFormValues,
  type PlaceFormValues,
} from './placeForm';

const DRAFT = createPlaceDraft({ name: 'Fig & Tinder', cuisines: ['Italian'] });

function parseForm(values: Partial<PlaceFormValues>, initialNote = '') {
  return createPlaceFormSchema(initialNote).safeParse({
    ...toPlaceFormValues(DRAFT),
    ...values,
  });
}

describe('createPlaceFormSchema', () => {
  it('returns the draft from untouched values', () => {
    expect(parseForm({}).data).toEqual(DRAFT);
  });

  it.each([
    ['name', ' ', 'required'],
    ['name', 'a'.repeat(81), 'tooLong'],
    ['note', 'a'.repeat(2001), 'tooLong'],
    ['areaName', 'a'.repeat(121), 'tooLong'],
    ['cuisineText', 'a'.repeat(41), 'tooLong'],
  ])('refuses an invalid %s (case %#)', (field, value, message) => {
    expect(parseForm({ [field]: value }).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });

  it('accepts a note that was already over the limit', () => {
    const note = 'a'.repeat(3000);
    expect(parseForm({ note }, note).success).toBe(true);
  });

  it('refuses to lengthen a note that was already over the limit', () => {
    const note = 'a'.repeat(3000);
    expect(parseForm({ note: `${note}b` }, note).success).toBe(false);
  });

  it('keeps cuisines that were typed but not added', () => {
    expect(
      parseForm({ cuisineText: 'thai, ITALIAN; Uyghur' }).data?.cuisines,
    ).toEqual(['Italian', 'Thai', 'Uyghur']);
  });
});

describe('getPlaceEdits', () => {
  it('holds only the changed fields', () => {
    const edited = { ...DRAFT, cuisines: ['Italian'], note: 'Book ahead' };
    expect(getPlaceEdits(DRAFT, edited)).toEqual({ note: 'Book ahead' });
  });

  it('holds a field that was cleared', () => {
    expect(getPlaceEdits({ ...DRAFT, price: 2 }, DRAFT)).toEqual({
      price: null,
    });
  });
});
