export const addPlace = {
  searchPlaceholder: 'Name, area or maps link',
  addQuery: 'Add “{{name}}”',
  addQueryHint: 'Then confirm its pin',
  addPosition: 'Add a place at this spot',
  addLink: 'Add a place from this link',
  linkWithoutPosition: 'The link has no exact position, so you’ll set the pin',
  openList: 'Open this shared list',
  openListHint: 'See its places before you add them',
  hereNow: 'I’m here now',
  hereNowHint: 'Pin your current spot',
  locating: 'Finding you…',
  savedPlaces: 'Already in your diary',
  areas: 'Start in an area',
  offline: {
    title: 'You’re offline',
    message:
      'You can still add places. The map may be blank, and the area is filled in once you’re back online.',
  },
  tips: {
    title: 'Other ways to add',
    paste: {
      title: 'Paste a link',
      message: 'A maps link, coordinates or a friend’s list, in the box above.',
    },
    share: {
      title: 'Share from your maps app',
      message: 'Tap Share on any place, then choose Platemark.',
    },
    longPress: {
      title: 'Touch and hold the map',
      message: 'The pin drops right under your finger.',
    },
    import: {
      title: 'Import your saved places',
      message: 'From Google Maps, Mapstr, Beli or a spreadsheet.',
    },
  },
} as const;
