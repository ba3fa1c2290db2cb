import { toSearchKey, toSearchTerms } from './text';
import type { Visit } from './visit';

const LEADING_WORD_COUNT = 2;

/** The part of `visit` that matches `query`: its matching dishes, else its note from just before the match. */
export function getVisitExcerpt(
  visit: Pick<Visit, 'dishes' | 'note'>,
  query: string,
): string {
  const terms = toSearchTerms(query);
  const containsTerm = (text: string) => {
    const key = toSearchKey(text);
    return terms.some(term => key.includes(term));
  };

  const dishNames = visit.dishes.map(dish => dish.name).filter(containsTerm);
  if (dishNames.length > 0) {
    return dishNames.join(', ');
  }
  const words = visit.note.split(/\s+/);
  const startIndex = words.findIndex(containsTerm) - LEADING_WORD_COUNT;
  return startIndex > 0
    ? `…${words.slice(startIndex).join(' ')}`
    : words.join(' ');
}
