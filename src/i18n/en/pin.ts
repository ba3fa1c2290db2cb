export const pin = {
  title: 'Set the pin',
  progress: 'Pin {{current, number}} of {{total, number}}',
  searchPlaceholder: 'Area name or maps link',
  instruction: 'Drag the map to put the pin on the door.',
  zoomIn: 'Zoom in or search an area to place the pin.',
  offline: 'You’re offline, so the map may be blank. The pin still saves.',
  confirm: 'Confirm pin',
  saved: 'Pin saved',
  myLocation: 'Go to my location',
  goToPosition: 'Go to this spot',
  goToHint: 'Go near this spot',
  noAreas: 'No area by that name. Try a neighbourhood or a city.',
  linkWithoutPosition:
    'This link has no position in it. Open it in your maps app, copy the coordinates and paste them here.',
  openSource: 'Open in maps app',
  findInMaps: 'Find it in maps app',
  openSourceFailed: 'No app on this phone can open that link.',
  locationDenied: {
    title: 'Location is off',
    message: 'Allow it in Settings, or search an area.',
  },
  locationFailed: {
    title: 'Couldn’t find you',
    message: 'The signal may be weak here. Try again, or search an area.',
  },
  finished: {
    title: 'Everything’s on the map',
    message: 'Every place in your diary has its pin.',
    partialTitle: 'That’s all for now',
    partialMessage_one: '1 place still needs a pin. It will wait for you.',
    partialMessage_other:
      '{{count, number}} places still need a pin. They will wait for you.',
  },
} as const;
