import { useCallback, useMemo, useState } from 'react';
import { chooseReasons } from '../../../domain/decide/chooseReasons';
import {
  drawSuggestions,
  EMPTY_DRAW,
  refillSuggestions,
} from '../../../domain/decide/drawSuggestions';
import type {
  DecideContext,
  DecideFilters,
} from '../../../domain/decide/filters';
import { findCandidates } from '../../../domain/decide/findCandidates';
import { useServices } from '../../../services/ServicesContext';
import type { Diary } from '../../../store/diary';
import { useDiaryState } from '../../../store/DiaryContext';
import { getOrderAgainDishNames } from '../../../store/queries/dishes';
import { useVisitQuery } from '../../../store/useVisitQuery';

const NO_DISH_NAMES = new Map<string, string>();

/** New filters draw anew. A change in the diary only replaces the suggestions that stop matching. */
function useDraw(filters: DecideFilters, context: DecideContext) {
  const { clock } = useServices();
  const candidates = useMemo(
    () => findCandidates(filters, context),
    [context, filters],
  );
  const [state, setState] = useState(() => ({
    filters,
    candidates,
    draw: drawSuggestions(candidates, EMPTY_DRAW, clock.now(), Math.random),
  }));

  if (state.candidates !== candidates) {
    const draw =
      state.filters === filters
        ? refillSuggestions(candidates, state.draw, clock.now(), Math.random)
        : drawSuggestions(candidates, EMPTY_DRAW, clock.now(), Math.random);
    setState({ filters, candidates, draw });
  }

  /** Returns whether any suggestion was replaced. */
  function shuffle(): boolean {
    const draw = drawSuggestions(
      candidates,
      state.draw,
      clock.now(),
      Math.random,
    );
    setState({ ...state, draw });
    return draw.placeIds.some(id => !state.draw.placeIds.includes(id));
  }

  return {
    placeIds: state.draw.placeIds,
    matchCount: candidates.length,
    shuffle,
  };
}

export function useSuggestions(filters: DecideFilters, context: DecideContext) {
  const { clock } = useServices();
  const placesById = useDiaryState(state => state.places);
  const { placeIds, matchCount, shuffle } = useDraw(filters, context);

  const dishQuery = useVisitQuery(
    useCallback(
      (diary: Diary) => getOrderAgainDishNames(diary, placeIds),
      [placeIds],
    ),
  );
  // Every place has a reason that needs no dish, so a failed query needs no error state.
  const dishNames =
    dishQuery.status === 'success' ? dishQuery.data : NO_DISH_NAMES;

  const suggestions = useMemo(
    () =>
      chooseReasons(
        placeIds.flatMap(placeId => placesById.get(placeId) ?? []),
        filters,
        { ...context, dishNames, now: clock.now() },
      ),
    [clock, context, dishNames, filters, placeIds, placesById],
  );

  return { suggestions, matchCount, shuffle };
}
