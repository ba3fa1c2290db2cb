import { summarizeDishes } from './summarizeDishes';

const DECEMBER = '2026-12-19T19:30:00-06:00';
const MAY = '2026-05-09T19:30:00-05:00';

function createVisit(date: string, names: string[], againName?: string) {
  return {
    date,
    dishes: names.map(name => ({ name, again: name === againName })),
  };
}

describe('summarizeDishes', () => {
  it('merges names that differ in case or spacing under the latest spelling', () => {
    const visits = [
      createVisit(DECEMBER, ['Beef pho']),
      createVisit(MAY, ['BEEF  PHO']),
    ];

    expect(summarizeDishes(visits)).toMatchObject([
      { name: 'Beef pho', orderCount: 2, lastVisitDate: DECEMBER },
    ]);
  });

  it('keeps "order again" from an earlier visit', () => {
    const visits = [
      createVisit(DECEMBER, ['Ravioli']),
      createVisit(MAY, ['Ravioli'], 'Ravioli'),
    ];

    expect(summarizeDishes(visits)).toMatchObject([{ again: true }]);
  });

  it('sorts by "order again", then by order count, then by recency', () => {
    const visits = [
      createVisit(DECEMBER, ['Salad', 'Ravioli']),
      createVisit(MAY, ['Bread', 'Ravioli', 'Tiramisu'], 'Tiramisu'),
    ];

    const names = summarizeDishes(visits).map(dish => dish.name);

    expect(names).toEqual(['Tiramisu', 'Ravioli', 'Salad', 'Bread']);
  });
});
