export const diary = {
  tabs: { ranking: 'Ranking', want: 'Want to try', visits: 'Visits' },
  importPlaces: 'Import places',
  withCompanions: 'with {{names}}',
  ranking: {
    unrankedCount_one: '{{count, number}} place to rank',
    unrankedCount_other: '{{count, number}} places to rank',
    emptyTitle: 'Your ranking starts here',
    emptyMessage:
      'Add somewhere you’ve been. No stars to give: just pick the one you preferred.',
    unrankedMessage:
      'Pick the one you preferred a few times, and your places fall into order.',
    start: 'Start ranking',
    noMatchesTitle: 'Nothing like that yet',
    noMatchesMessage: 'No ranked place matches these filters.',
    clearFilters: 'Clear filters',
  },
  want: {
    sort: { dateAdded: 'Recently added', distance: 'Nearest' },
    emptyTitle: 'Where to next?',
    emptyMessage:
      'Save the places you hear about, and they’ll be here when you’re hungry.',
    locating: 'Finding where you are…',
    locationDeniedTitle: 'Location is off',
    locationDeniedMessage: 'Allow it to see the nearest places first.',
    openSettingsFailed: 'Couldn’t open your phone’s settings.',
    locationFailedTitle: 'Couldn’t find you',
    locationFailedMessage: 'Showing the latest additions first for now.',
  },
  visits: {
    emptyTitle: 'No visits yet',
    emptyMessage: 'Remember what you ate, who came and what you’d order again.',
  },
  search: {
    open: 'Search your diary',
    placeholder: 'Places, dishes, notes',
    promptTitle: 'What was that place?',
    promptMessage: 'Search by name, cuisine, area, dish or a word from a note.',
    places: 'Places',
    visits: 'Dishes and notes',
    showAllPlaces: 'Show all {{count, number}} places',
    noResultsTitle: 'Nothing in your diary',
    noResultsMessage: 'Try another spelling, or add it as a new place.',
  },
} as const;
