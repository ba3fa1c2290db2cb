import { suggestCuisines } from './suggestCuisines';

function getSuggestions(query: Partial<Parameters<typeof suggestCuisines>[0]>) {
  return suggestCuisines({
    text: '',
    category: 'restaurant',
    selectedCuisines: [],
    usedCuisines: [],
    ...query,
  });
}

describe('suggestCuisines', () => {
  it('starts with the cuisines in the diary for a restaurant', () => {
    expect(getSuggestions({ usedCuisines: ['Uyghur'] })[0]).toBe('Uyghur');
  });

  it('starts with drinks for a bar', () => {
    expect(
      getSuggestions({ category: 'bar', usedCuisines: ['Uyghur'] })[0],
    ).toBe('Cocktails');
  });

  it('puts prefix matches first', () => {
    expect(getSuggestions({ text: 'tea' })).toEqual([
      'Tea',
      'Bubble tea',
      'Steak',
    ]);
  });

  it('ignores case and accents', () => {
    expect(
      getSuggestions({ text: 'CREPE', usedCuisines: ['Crêperie'] }),
    ).toEqual(['Crêperie']);
  });

  it('leaves out selected cuisines', () => {
    expect(
      getSuggestions({ text: 'ital', selectedCuisines: ['italian'] }),
    ).toEqual([]);
  });
});
