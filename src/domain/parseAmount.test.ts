import fc from 'fast-check';
import { MAX_AMOUNT, parseAmount, toAmountText } from './parseAmount';
import { fail, succeed } from './result';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

describe.each(['.', ','] as const)('with the separator "%s"', separator => {
  it.each([
    ['25', 2500],
    ['0', 0],
    ['12.50', 1250],
    ['12,50', 1250],
    ['12,5', 1250],
    ['19.99', 1999],
    ['.5', 50],
    ['12.', 1200],
    ['1.234,5', 123450],
    ['1,234.56', 123456],
    ['1.234.567', 123456700],
    ['1,23,456.70', 12345670],
    ['1 234,50', 123450],
    ['1\u202f234', 123400],
    ['1’234.50', 123450],
    [' $ 25 ', 2500],
    ['12,50 €', 1250],
    ['R$ 12,50', 1250],
    ['CHF 25.-', 2500],
    ['450 руб.', 45000],
    ['Rs. 450', 45000],
    ['٢٥٫٥', 2550],
    ['999,999,999.99', MAX_AMOUNT],
    ['', null],
    ['  ', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseAmount(text, separator)).toEqual(succeed(expected));
  });

  it.each([
    ['-5', 'negative'],
    ['−12,50', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['(5.00)', 'negative'],
    ['0.125', 'tooManyDecimals'],
    ['1,234.567', 'tooManyDecimals'],
    ['12.3456', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
    ['.', 'malformed'],
    ['twelve', 'malformed'],
    ['12k', 'malformed'],
    ['1e5', 'malformed'],
    ['10-20', 'malformed'],
    ['12$50', 'malformed'],
    ['1.2.3', 'malformed'],
    ['12,,5', 'malformed'],
  ])('refuses "%s" as %s', (text, expectedError) => {
    expect(parseAmount(text, separator)).toEqual(fail(expectedError));
  });

  it('refuses a number with thousands of digits', () => {
    expect(parseAmount('9'.repeat(5000), separator)).toEqual(fail('tooLarge'));
  });
});

it.each([
  ['1,234', '.', succeed(123400)],
  ['1.234', ',', succeed(123400)],
  ['1.234', '.', fail('tooManyDecimals')],
  ['1,234', ',', fail('tooManyDecimals')],
] as const)(
  'follows the locale for "%s" with the separator "%s"',
  (text, separator, expected) => {
    expect(parseAmount(text, separator)).toEqual(expected);
  },
);

describe('for any amount', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
  const separators = fc.constantFrom('.' as const, ',' as const);
  const formats = fc.constantFrom(
    ...[
      ['en-US', 'USD'],
      ['de-DE', 'EUR'],
      ['fr-FR', 'EUR'],
      ['de-CH', 'CHF'],
      ['en-IN', 'INR'],
      ['pl-PL', 'PLN'],
      ['pt-BR', 'BRL'],
    ].map(
      ([locale, currency]) =>
        new Intl.NumberFormat(locale, { style: 'currency', currency }),
    ),
  );

  it('reads back its editable text', () => {
    fc.assert(
      fc.property(amounts, separators, (amount, separator) => {
        expect(parseAmount(toAmountText(amount, separator), separator)).toEqual(
          succeed(amount),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads a price written in any locale', () => {
    fc.assert(
      fc.property(amounts, formats, separators, (amount, format, separator) => {
        expect(parseAmount(format.format(amount / 100), separator)).toEqual(
          succeed(amount),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses a mutated price, or keeps each of its digits', () => {
    const mutations = fc.record({
      index: fc.nat(20),
      deleteCount: fc.nat(2),
      insertion: fc.string({
        unit: fc.constantFrom(...Array.from('019.,- $€e\0\n(😀')),
        maxLength: 3,
      }),
    });
    const mutatedPrices = fc
      .tuple(amounts, formats, mutations)
      .map(([amount, format, { index, deleteCount, insertion }]) => {
        const text = format.format(amount / 100);
        return (
          text.slice(0, index) + insertion + text.slice(index + deleteCount)
        );
      });

    fc.assert(
      fc.property(mutatedPrices, separators, (text, separator) => {
        const result = parseAmount(text, separator);
        fc.pre(result.ok);
        const digits = Number(text.replace(/\D/g, ''));
        expect([digits, digits * 10, digits * 100]).toContain(
          result.value ?? 0,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
