import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ComparisonAnswer } from '../../domain/comparison';
import type { Place } from '../../domain/place';
import {
  createAnswer,
  filterValidAnswers,
  getMaxQuestionCount,
  getRankingStep,
  undoAnswer,
  type RankingChoice,
} from '../../domain/ranking';
import { useSubmit } from '../../hooks/useSubmit';
import { useTimeout } from '../../hooks/useTimeout';
import { useServices } from '../../services/ServicesContext';
import { saveRank } from '../../store/actions/ranking';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { getRankedPlaces } from '../../store/selectors';
import { DURATIONS_MS } from '../../theme/tokens';
import { useTapGuard } from './useTapGuard';

/** An answer that is shown on the cards before the next question replaces them. */
interface PendingAnswer {
  choice: RankingChoice;
  answer: ComparisonAnswer;
}

/** Collects the answers that rank `place`, and saves them with the rank once it is fixed. */
export function useRankingFlow(place: Place) {
  const diary = useDiary();
  const { haptics } = useServices();
  const rankedPlaces = useDiaryState(getRankedPlaces);
  const { isLocked, runOnce } = useTapGuard();
  const [answers, setAnswers] = useState<readonly ComparisonAnswer[]>([]);
  const [pending, setPending] = useState<PendingAnswer | null>(null);
  const [saveOutcome, setSaveOutcome] = useState<'saved' | 'failed' | null>(
    null,
  );

  const opponents = useMemo(
    () => rankedPlaces.filter(({ id }) => id !== place.id),
    [place.id, rankedPlaces],
  );
  const step = useMemo(
    () => getRankingStep(place, opponents, answers),
    [answers, opponents, place],
  );

  useTimeout(pending, DURATIONS_MS.slow, ({ answer }) => {
    setAnswers(previousAnswers => [...previousAnswers, answer]);
    setPending(null);
  });

  const { submit: save, isBusy: isSaving } = useSubmit(async () => {
    if (step.kind !== 'result') {
      return;
    }
    const validAnswers = filterValidAnswers(opponents, answers);
    const outcome = await saveRank(
      diary,
      place.id,
      step.rankIndex,
      validAnswers,
    ).then(
      () => 'saved' as const,
      () => 'failed' as const,
    );
    setSaveOutcome(outcome);
    haptics.trigger(outcome === 'saved' ? 'success' : 'warning');
  });

  const isSaveDue = step.kind === 'result' && saveOutcome === null;
  const saveResult = useEffectEvent(() => save());
  useEffect(() => {
    if (isSaveDue) {
      saveResult();
    }
  }, [isSaveDue]);

  function choose(choice: RankingChoice) {
    if (step.kind === 'question') {
      runOnce(() => {
        haptics.trigger('answer');
        setPending({
          choice,
          answer: createAnswer(place.id, step.opponent.id, choice),
        });
      });
    }
  }

  function undo() {
    haptics.trigger('selection');
    setSaveOutcome(null);
    if (pending) {
      setPending(null);
    } else {
      setAnswers(undoAnswer);
    }
  }

  function restart() {
    runOnce(() => {
      setAnswers([]);
      setSaveOutcome(null);
    });
  }

  const hasAnswer = pending !== null || answers.length > 0;
  return {
    step,
    maxQuestionCount: getMaxQuestionCount(opponents.length),
    pendingChoice: pending?.choice ?? null,
    saveOutcome,
    isLocked,
    canUndo: hasAnswer && !isSaving && saveOutcome !== 'saved',
    choose,
    undo,
    restart,
    retrySave: save,
  };
}
