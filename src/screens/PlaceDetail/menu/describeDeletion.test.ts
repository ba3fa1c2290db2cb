import { describeDeletion } from './describeDeletion';

const PHOTO = { kind: 'photo' } as const;
const VIDEO = { kind: 'video' } as const;

describe('describeDeletion', () => {
  it('names nothing for a place without visits', () => {
    expect(describeDeletion([])).toBe('This can’t be undone.');
  });

  it.each([
    ['1 visit', [{ media: [] }]],
    ['2 visits and 3 photos', [{ media: [PHOTO, PHOTO] }, { media: [PHOTO] }]],
    ['1 visit, 1 photo and 2 videos', [{ media: [VIDEO, PHOTO, VIDEO] }]],
  ])('names %s', (expected, visits) => {
    expect(describeDeletion(visits)).toBe(
      `This also deletes ${expected}. It can’t be undone.`,
    );
  });
});
