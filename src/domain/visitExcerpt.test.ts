import { getVisitExcerpt } from './visitExcerpt';

const VISIT = {
  dishes: [
    { name: 'Ravioli', again: false },
    { name: 'Crème brûlée', again: true },
  ],
  note: 'Window table.\nAsk for the chilli oil.',
};

it('returns only the dishes that match', () => {
  expect(getVisitExcerpt(VISIT, 'CREME')).toBe('Crème brûlée');
});

it('starts the note two words before the match', () => {
  expect(getVisitExcerpt(VISIT, 'chilli')).toBe('…for the chilli oil.');
});

it('returns the whole note on one line when the match is at its start', () => {
  expect(getVisitExcerpt(VISIT, 'table')).toBe(
    'Window table. Ask for the chilli oil.',
  );
});
