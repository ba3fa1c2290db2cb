export const stats = {
  allTime: 'All time',
  year: 'Year',
  yearLabel: 'Year: {{year}}',
  showAll: 'Show all {{count, number}}',
  showAllLabel: '{{title}}: show all {{count, number}}',
  figureLabel: '{{name}}: {{value}}',
  recapTitle: 'Your {{year}} recap',
  recapMessage: 'Relive a year of eating out',
  totals: {
    visits_one: 'Visit',
    visits_other: 'Visits',
    places_one: 'Place',
    places_other: 'Places',
    areas_one: 'Area',
    areas_other: 'Areas',
    bestMonth: 'Best month',
    noValue: '—',
    noValueLabel: 'none yet',
  },
  empty: {
    title: 'It starts with a visit',
    message:
      'Log where you eat, and your top cuisines, calendar and year recap appear here.',
    noPlacesMessage:
      'Add a place and log a visit to see your cuisines, calendar and recap.',
  },
  cuisines: {
    title: 'Top cuisines',
    detail: 'By visits',
    empty: 'Give your places a cuisine to see which ones you go back to.',
  },
  companions: {
    title: 'Who you eat with',
    detail: 'By visits',
    empty: 'Add companions to a visit to see who shares your table most.',
  },
  areas: {
    title: 'Areas explored',
    count_one: '{{count, number}} area',
    count_other: '{{count, number}} areas',
    empty: 'Areas appear here once the places you’ve been to have a pin.',
  },
  calendar: {
    title: 'Eating-out calendar',
    dayCount_one: '{{count, number}} day',
    dayCount_other: '{{count, number}} days',
    monthLabel: '{{month}}: {{visits}} on {{days}}',
    hint: 'Tap a day, or swipe for more',
    visitDays: 'Days with visits',
    weekdayInitials: 'M T W T F S S',
  },
  spending: {
    title: 'Spending by month',
    total: 'Total',
    average: 'Average visit',
    empty:
      'Add what you spent in {{currency}} to a visit, and each month adds up here.',
    excluded_one:
      '{{count, number}} visit paid in another currency is left out.',
    excluded_other:
      '{{count, number}} visits paid in other currencies are left out.',
    lockedMessage:
      'See what eating out costs you each month, from the amounts you log.',
    unlock: 'Unlock spending',
  },
} as const;
