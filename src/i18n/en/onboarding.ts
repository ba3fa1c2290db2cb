export const onboarding = {
  next: 'Next',
  getStarted: 'Get started',
  pageOfTotal: 'Page {{page}} of {{total}}',
  map: {
    title: 'Every good table, on one map',
    message:
      'Pin the places you’ve been and the ones you want to try, straight from your maps app.',
  },
  ranking: {
    title: 'Forget stars. Pick a favourite.',
    message:
      'Answer a few quick this-or-that questions and your own ranking takes shape.',
  },
  journal: {
    title: 'Remember every meal',
    message:
      'Keep the photos, the dishes and who was there. No account, no ads: it all stays on your phone.',
  },
  location: {
    title: 'See what’s around you',
    message:
      'Your location centres the map and finds the place you’re at, so logging a visit takes two taps. It’s up to you: everything works without it.',
  },
  /** The text inside the illustrations. */
  art: {
    pastaName: 'The pasta place',
    pastaSummary: 'Italian · $$$',
    ramenName: 'That ramen bar',
    ramenSummary: 'Ramen · $$',
    question: 'Which did you prefer?',
    rank: 'Your new #1',
    visitDate: 'Friday, 19:40',
    firstDish: 'Cacio e pepe',
    secondDish: 'Tiramisu',
    firstCompanion: 'Ana',
    secondCompanion: 'Sam',
    companions: 'With Ana and Sam',
    privacy: 'Only on your phone',
    nearby: 'You’re here',
  },
} as const;
