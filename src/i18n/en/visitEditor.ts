export const visitEditor = {
  editTitle: 'Edit visit',
  save: 'Save visit',
  tooLong: 'Keep it to {{limit, number}} characters.',
  missing: {
    title: 'This visit is gone',
    message: 'It’s no longer in your diary.',
  },
  place: {
    locating: 'Finding where you are…',
    choose: 'Choose a place',
    change: 'Change',
    changeLabel: 'Change place: {{name}}, {{subtitle}}',
    distance: '{{distance}} away',
    here: 'You’re here',
  },
  date: {
    label: 'When: {{dateTime}}',
    future: 'That’s still to come. Pick a time up to now.',
  },
  media: {
    photosTitle: 'Photos',
    proTitle: 'Photos and videos',
    count: '{{count}} of {{limit}}',
    addPhotos: 'Add photos',
    addMedia: 'Add photos or videos',
    photo: 'Photo {{number}}',
    video: 'Video {{number}}',
    remove: {
      photo: 'Remove photo {{number}}',
      video: 'Remove video {{number}}',
    },
    preparing: 'Preparing',
    preparingCount_one: 'Preparing {{count}} item…',
    preparingCount_other: 'Preparing {{count}} items…',
    failed_one: '{{count}} item couldn’t be added. Try picking it again.',
    failed_other: '{{count}} items couldn’t be added. Try picking them again.',
    skipped_one: '{{count}} item was left out.',
    skipped_other: '{{count}} items were left out.',
    seePro: 'See Pro',
    freeLimit: {
      title: 'Add more photos with Pro',
      message:
        'A free visit holds {{freeLimit}} photos. Pro makes room for {{proLimit}} photos and videos.',
    },
    videoNeedsPro: {
      title: 'Add videos with Pro',
      message:
        'With Pro, a visit holds {{proLimit}} photos and videos of up to {{seconds}} seconds.',
    },
    proLimit: {
      title: 'This visit is full',
      message:
        'A visit holds {{proLimit}} photos and videos. Remove one to add another.',
    },
    videoTooLong: {
      title: 'That video is too long',
      message:
        'Videos can run for {{seconds}} seconds. Trim it in your photos app, then add it again.',
    },
  },
  photoAccess: {
    title: 'Allow access to your photos',
    message:
      'Platemark can’t open your camera roll. Turn on photo access in Settings. Your photos stay on this phone.',
    failed: 'Couldn’t open your photos. Try again.',
  },
  dishes: {
    title: 'Dishes',
    add: 'Add a dish',
    addNamed: 'Add {{name}}',
    name: 'Dish {{number}}',
    placeholder: 'What did you have?',
    again: 'Order again',
    againLabel: 'Order again: {{name}}',
    remove: 'Remove {{name}}',
    earlier: 'Had here before',
  },
  companions: {
    title: 'Who came?',
    add: 'Add a person',
    showAll: 'Everyone',
    search: 'Search people',
    nameLabel: 'Name',
    nameRequired: 'Enter a name.',
  },
  amount: {
    label: 'Spent',
    negative: 'The amount can’t be negative.',
    tooManyDecimals: 'Use two decimals at most.',
    tooLarge: 'Enter an amount up to {{limit}}.',
    malformed: 'Enter a number, such as {{example}}.',
  },
  currency: {
    title: 'Currency',
    label: 'Currency: {{code}}',
    search: 'Search currencies',
    useLatest: 'Use {{code}}, like last time',
  },
  note: { label: 'Note', placeholder: 'Anything to remember?' },
  delete: {
    label: 'Delete visit',
    title: 'Delete this visit?',
    message:
      'Its photos, dishes and note go with it. The place stays in your diary.',
    done: 'Visit deleted',
    failed: 'Couldn’t delete the visit. Nothing was changed.',
  },
} as const;
