export const onboarding = {
  next: 'Next',
  getStarted: 'Get started',
  pageOfTotal: 'Page {{page}} of {{total}}',
  map: {
    title: 'Your own food map',
    message:
      'Pin the places you’ve been and the ones you want to try, straight from your maps\u00A0app.',
  },
  ranking: {
    title: 'Rank, don’t rate',
    message:
      'No stars to agonise over. Say which of two places you preferred, and your ranking takes\u00A0shape.',
  },
  journal: {
    title: 'Remember every meal',
    message:
      'Keep the photos, the dishes and who was there. No account, no ads: it all stays on your phone.',
  },
  location: {
    title: 'See what’s around you',
    message:
      'With your location, the map opens where you are and logging a visit takes two taps. Everything works without it, too.',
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
