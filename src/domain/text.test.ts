import { cleanText, toMatchKey, toSearchKey } from './text';

describe('toMatchKey', () => {
  it.each([
    ['  Fig  & Tinder ', 'fig & tinder'],
    ['Caf\u00e9', 'CAFE\u0301'],
    ['ПУШКИН', 'пушкин'],
    ['Straße', 'STRASSE'],
    ['ΚΑΦΕΣ', 'καφες'],
    ['Joe’s', "joe's"],
  ])('equates "%s" and "%s"', (first, second) => {
    expect(toMatchKey(first)).toBe(toMatchKey(second));
  });

  it('distinguishes accents', () => {
    expect(toMatchKey('Café')).not.toBe(toMatchKey('Cafe'));
  });
});

describe('toSearchKey', () => {
  it.each([
    ['Phở Café', 'pho cafe'],
    ['Smørrebrød', 'smorrebrod'],
    ['Łódź', 'lodz'],
    ['Joe’s', 'joes'],
  ])('reduces "%s" to "%s"', (text, expected) => {
    expect(toSearchKey(text)).toBe(expected);
  });
});

describe('cleanText', () => {
  it('removes NUL and surrounding space', () => {
    expect(cleanText(' a\0b ')).toBe('ab');
  });

  it('removes lone surrogates and keeps pairs', () => {
    expect(cleanText('a\udf55🍕\udf55b\ud83c')).toBe('a🍕b');
  });
});
