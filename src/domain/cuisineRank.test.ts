import { createPlace } from '../../test/createPlace';
import { findCuisineRank } from './cuisineRank';

const createPizzeria = (name: string) =>
  createPlace(name, { cuisines: ['Pizza'] });
const PIZZERIA = createPizzeria('Pizzeria');
const TAQUERIA = createPlace('Taqueria', { cuisines: ['Mexican'] });

it('counts only the places of the same cuisine', () => {
  const ranking = [TAQUERIA, PIZZERIA, createPizzeria('Slice')];

  expect(findCuisineRank(ranking, PIZZERIA)).toEqual({
    cuisine: 'Pizza',
    rank: 1,
  });
});

it('is null for the last place of its cuisine', () => {
  const ranking = [createPizzeria('Slice'), PIZZERIA, TAQUERIA];

  expect(findCuisineRank(ranking, PIZZERIA)).toBeNull();
});

it('is null below the top three', () => {
  const ranking = [
    ...['A', 'B', 'C'].map(createPizzeria),
    PIZZERIA,
    createPizzeria('Slice'),
  ];

  expect(findCuisineRank(ranking, PIZZERIA)).toBeNull();
});
