import type { MediaKind } from './visit';

export const FREE_MEDIA_LIMIT = 3;
export const PRO_MEDIA_LIMIT = 20;
export const MAX_VIDEO_DURATION_SEC = 60;

export type MediaRefusal =
  'freeLimit' | 'proLimit' | 'videoNeedsPro' | 'videoTooLong';

interface MediaCandidate {
  kind: MediaKind;
  durationSec: number | null;
}

export function getMediaLimit(isPro: boolean): number {
  return isPro ? PRO_MEDIA_LIMIT : FREE_MEDIA_LIMIT;
}

function findRefusal(
  candidate: MediaCandidate,
  attachedCount: number,
  isPro: boolean,
): MediaRefusal | null {
  if (candidate.kind === 'video' && !isPro) {
    return 'videoNeedsPro';
  }
  // Android truncates durations to whole seconds, so both platforms compare the floor.
  if (Math.floor(candidate.durationSec ?? 0) > MAX_VIDEO_DURATION_SEC) {
    return 'videoTooLong';
  }
  if (attachedCount >= getMediaLimit(isPro)) {
    return isPro ? 'proLimit' : 'freeLimit';
  }
  return null;
}

/** Keeps the candidates that fit beside `attachedCount` items, and names the first refusal. */
export function applyMediaLimits<Candidate extends MediaCandidate>(
  candidates: readonly Candidate[],
  attachedCount: number,
  isPro: boolean,
): { accepted: Candidate[]; refusal: MediaRefusal | null } {
  const accepted: Candidate[] = [];
  let firstRefusal: MediaRefusal | null = null;
  for (const candidate of candidates) {
    const refusal = findRefusal(
      candidate,
      attachedCount + accepted.length,
      isPro,
    );
    if (refusal) {
      firstRefusal ??= refusal;
    } else {
      accepted.push(candidate);
    }
  }
  return { accepted, refusal: firstRefusal };
}
