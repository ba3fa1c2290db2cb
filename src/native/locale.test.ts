import { localizeModule } from '../../test/native/deviceModules';
import { locale } from './locale';

test('returns the preferred language', () => {
  localizeModule.getLocales.mockReturnValue([
    { languageTag: 'de-CH' },
    { languageTag: 'en-US' },
  ]);

  expect(locale.getLanguageTag()).toBe('de-CH');
});

test('returns the preferred currency', () => {
  localizeModule.getCurrencies.mockReturnValue(['CHF', 'USD']);

  expect(locale.getCurrency()).toBe('CHF');
});

test.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
])('maps the decimal separator "%s" to "%s"', (decimalSeparator, expected) => {
  localizeModule.getNumberFormatSettings.mockReturnValue({ decimalSeparator });

  expect(locale.getDecimalSeparator()).toBe(expected);
});
