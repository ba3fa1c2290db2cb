import fc from 'fast-check';
import { addFormulaGuard, removeFormulaGuard } from './csvCells';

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
