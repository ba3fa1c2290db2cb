import { applyMediaLimits } from './mediaLimits';

const PHOTO = { kind: 'photo', durationSec: null } as const;

function createVideo(durationSec: number) {
  return { kind: 'video', durationSec } as const;
}

it('keeps the photos that fit the free limit', () => {
  expect(applyMediaLimits([PHOTO, PHOTO], 2, false)).toEqual({
    accepted: [PHOTO],
    refusal: 'freeLimit',
  });
});

it('refuses a video on the free tier', () => {
  expect(applyMediaLimits([createVideo(5)], 0, false).refusal).toBe(
    'videoNeedsPro',
  );
});

it('refuses the 21st item for Pro', () => {
  expect(applyMediaLimits([PHOTO], 20, true).refusal).toBe('proLimit');
});

it.each([
  [60.9, null],
  [61, 'videoTooLong'],
])('answers a video of %d s with %s', (durationSec, expected) => {
  expect(applyMediaLimits([createVideo(durationSec)], 0, true).refusal).toBe(
    expected,
  );
});
