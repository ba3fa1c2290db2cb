import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useDiaryState } from '../../store/DiaryContext';
import { useTapGuard } from './useTapGuard';

export interface RankingQueue {
  /** The number of places after the current one. */
  queuedCount: number;
  /** True just after `advance` or `leave`, while a second tap would be accidental. */
  isLocked: boolean;
  /** Moves to the next place, or leaves after the last one. */
  advance: () => void;
  leave: () => void;
}

/** Steps through `placeIds`, omitting each place that was deleted or is no longer Been. */
export function useRankingQueue(placeIds: readonly string[]) {
  const navigation = useNavigation();
  const places = useDiaryState(state => state.places);
  const { isLocked, runOnce } = useTapGuard();
  const [finishedIds, setFinishedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  const pendingIds = useMemo(
    () =>
      placeIds.filter(
        id => !finishedIds.has(id) && places.get(id)?.status === 'been',
      ),
    [finishedIds, placeIds, places],
  );
  const [placeId, nextPlaceId] = pendingIds;

  const isEmpty = placeId === undefined;
  useGoBackWhen(isEmpty);

  const leave = () => runOnce(() => navigation.goBack());
  const advance =
    placeId && nextPlaceId
      ? () => runOnce(() => setFinishedIds(new Set(finishedIds).add(placeId)))
      : leave;
  const queue: RankingQueue = {
    queuedCount: Math.max(0, pendingIds.length - 1),
    isLocked,
    advance,
    leave,
  };
  return { place: isEmpty ? undefined : places.get(placeId), queue };
}
