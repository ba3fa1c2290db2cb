import fc from 'fast-check';
import {
  addFormulaGuard,
  joinCellValues,
  removeFormulaGuard,
  splitCellValues,
} from './csvCells';

describe('the formula guard', () => {
  it.each(['=1+1', '+39', '-', '@home', '\tx', '\rx', "'=1"])(
    'prefixes %j with an apostrophe',
    text => {
      expect(addFormulaGuard(text)).toBe(`'${text}`);
    },
  );

  it.each(['', 'Fig = Tinder', "'t Zusje"])('leaves %j as it is', text => {
    expect(addFormulaGuard(text)).toBe(text);
  });

  it('round-trips any text', () => {
    const texts = fc.string({
      unit: fc.constantFrom("'", '=', '+', '-', '@', '\t', '\r', 'a'),
    });

    fc.assert(
      fc.property(texts, text => {
        expect(removeFormulaGuard(addFormulaGuard(text))).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('the values of a cell', () => {
  it('quotes only a value that contains the separator', () => {
    expect(joinCellValues(['"Best" pizza', 'Wine; cheese', 'a;b'])).toBe(
      '"Best" pizza; "Wine; cheese"; a;b',
    );
  });

  it('keeps quotes that are part of a name', () => {
    expect(splitCellValues('"Best"; Thai')).toEqual(['"Best"', 'Thai']);
  });

  it('round-trips any names', () => {
    const name = fc
      .string({ unit: fc.constantFrom('"', ';', ' ', '; ', 'a') })
      .map(text => text.trim())
      .filter(text => text !== '');

    fc.assert(
      fc.property(fc.array(name), names => {
        expect(splitCellValues(joinCellValues(names))).toEqual(names);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
