export const placePicker = {
  title: 'Where did you go?',
  search: 'Search your places',
  addPlace: 'Add a new place',
  sections: { nearby: 'Nearby', recent: 'Recent', other: 'Your places' },
  locationOff: {
    title: 'Location is off',
    message: 'Turn it on and Platemark picks the place you’re at.',
  },
  locationUnknown: 'Couldn’t tell exactly where you are.',
  nothingNearby: 'None of your places is within {{distance}}.',
  empty: {
    title: 'No places yet',
    message: 'Add the place you went to, and you’ll come straight back here.',
  },
  noMatches: {
    title: 'Not in your places',
    message: 'Try another spelling, or add it now.',
  },
} as const;
