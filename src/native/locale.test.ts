import { localizeModule } from '../../test/native/deviceModules';
import { locale } from './locale';

it('returns the preferred language', () => {
  localizeModule.getLocales.mockReturnValue([
    { languageTag: 'de-CH' },
    { languageTag: 'en-US' },
  ]);

  expect(locale.getLanguageTag()).toBe('de-CH');
});

it('returns the preferred currency', () => {
  localizeModule.getCurrencies.mockReturnValue(['CHF', 'USD']);

  expect(locale.getCurrency()).toBe('CHF');
});

it.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
])('maps the decimal separator "%s" to "%s"', (decimalSeparator, expected) => {
  localizeModule.getNumberFormatSettings.mockReturnValue({ decimalSeparator });

  expect(locale.getDecimalSeparator()).toBe(expected);
});
