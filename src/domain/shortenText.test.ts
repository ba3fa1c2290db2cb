import { shortenText } from './shortenText';

describe('shortenText', () => {
  it('counts code points, not UTF-16 units', () => {
    expect(shortenText('🍕🍕🍕', 3)).toBe('🍕🍕🍕');
    expect(shortenText('🍕🍕🍕', 2)).toBe('🍕🍕');
  });

  it('drops the space before the cut', () => {
    expect(shortenText('Fig and Tinder', 4)).toBe('Fig');
  });

  it.each([
    ['a combining mark', 'e\u0301'],
    ['a skin tone', '👍🏽'],
    ['a joined emoji', '👩‍👩‍👧'],
    ['a flag', '🇫🇷'],
    [
      'a subdivision flag',
      '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
    ],
    ['a keycap', '1\ufe0f\u20e3'],
    ['decomposed Hangul', '한'.normalize('NFD')],
    ['a Devanagari vowel sign', 'कि'],
  ])('keeps or drops %s whole', (_description, character) => {
    const length = Array.from(character).length;

    expect(shortenText(`a${character}b`, length)).toBe('a');
    expect(shortenText(`a${character}b`, length + 1)).toBe(`a${character}`);
  });
});
