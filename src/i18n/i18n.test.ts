import { i18n } from './i18n';

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor.');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it.each([
    [0, '0 visits'],
    [1, '1 visit'],
    [1204, '1,204 visits'],
  ])('pluralises a count of %d', (count, expected) => {
    expect(i18n.t('common.visitCount', { count })).toBe(expected);
  });
});

it('leaves interpolated text unescaped', () => {
  expect(i18n.t('common.score', { score: '<9 & 7>' })).toBe('Score <9 & 7>');
});
