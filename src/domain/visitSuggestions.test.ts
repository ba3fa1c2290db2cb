import { createPlace } from '../../test/createPlace';
import {
  groupPlacesForVisit,
  sortPeopleByPlaceCount,
  suggestDishes,
} from './visitSuggestions';

const POSITION = { lat: 41.9, lng: -87.66 };
const DATE = '2026-12-19T19:30:00-06:00';

const getNames = (items: { name: string }[]) => items.map(item => item.name);

describe('groupPlacesForVisit', () => {
  it('lists each place once, as nearby before recent', () => {
    const near = createPlace('Near', {
      location: POSITION,
      lastVisitDate: DATE,
    });
    const visited = createPlace('Visited', { lastVisitDate: DATE });
    const unvisited = createPlace('Unvisited');

    expect(groupPlacesForVisit([unvisited, visited, near], POSITION)).toEqual({
      nearby: [near],
      recent: [visited],
      other: [unvisited],
    });
  });

  it('keeps the eight last visited places as recent, latest first', () => {
    const places = [3, 9, 1, 7, 5, 8, 2, 6, 4].map(day =>
      createPlace(`${day}`, {
        lastVisitDate: `2026-12-0${day}T12:00:00+00:00`,
      }),
    );

    const { recent } = groupPlacesForVisit(places, null);

    expect(getNames(recent).join('')).toBe('98765432');
  });
});

it('puts the most frequent companion first', () => {
  const people = ['Theo', 'Maya'].map(name => ({
    id: name,
    name,
    createdAt: DATE,
  }));
  const places = [
    createPlace('First', { personIds: ['Theo', 'Maya'] }),
    createPlace('Second', { personIds: ['Maya'] }),
  ];

  expect(getNames(sortPeopleByPlaceCount(people, places))).toEqual([
    'Maya',
    'Theo',
  ]);
});

it('suggests only the dishes that are not listed yet', () => {
  const dishes = [
    { name: 'Beef pho', again: true },
    { name: 'Spring rolls', again: false },
  ];

  expect(
    suggestDishes(
      [{ date: DATE, dishes }],
      [{ name: ' beef PHO', again: false }],
    ),
  ).toEqual([{ name: 'Spring rolls', again: false }]);
});
