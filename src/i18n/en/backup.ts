export const backup = {
  title: 'Backup and export',
  shortTitle: 'Backup',
  locked: {
    title: 'Keep your diary safe with Pro',
    message: 'Back it up, move it to a new phone or open it as a spreadsheet.',
  },
  lockedLabel: '{{label}}, Pro',
  privacy:
    'These files aren’t encrypted, and they go only where you send them.',
  keepOpen: 'Keep Platemark open until this finishes.',
  cancelling: 'Cancelling…',
  percent: '{{percent}}%',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  gigabytes: '{{size}} GB',
  mediaCount_one: '{{count, number}} photo or video',
  mediaCount_other: '{{count, number}} photos and videos',
  counts: {
    places: 'Places',
    visits: 'Visits',
    media: 'Photos and videos',
    lists: 'Lists',
    people: 'People',
  },
  delivery: {
    save: 'Save to Files',
    failed: 'Couldn’t send the file. Try again, or choose somewhere else.',
  },
  create: {
    never: 'No backup yet',
    last: 'Last backup',
    message:
      'One file holds your whole diary: places, ranking, visits, photos and lists.',
    action: 'Back up now',
    progress: 'Making your backup',
    fileLabel: 'Backup',
    ready: 'Your backup is ready',
    readyMessage: 'Keep it somewhere off this phone.',
    done: 'Diary backed up',
    cancelled: 'Backup cancelled',
    failed: 'Couldn’t make the backup. Your diary is unchanged.',
    notEnoughSpace: {
      title: 'Not enough free space',
      message:
        'A backup needs about as much room as your diary’s photos and videos. Free up some space on this phone, then try again.',
    },
  },
  omitted: {
    title: 'Left out: {{items}}',
    message_one:
      'Its file is no longer on this phone. Everything else from {{places}} is in the backup.',
    message_other:
      'Their files are no longer on this phone. Everything else from {{places}} is in the backup.',
    photo_one: '{{count, number}} photo',
    photo_other: '{{count, number}} photos',
    video_one: '{{count, number}} video',
    video_other: '{{count, number}} videos',
    avatar_one: '{{count, number}} avatar',
    avatar_other: '{{count, number}} avatars',
    morePlaces_one: '{{names}} and {{count, number}} more place',
    morePlaces_other: '{{names}} and {{count, number}} more places',
  },
  restore: {
    title: 'Restore',
    message:
      'Replaces the diary on this phone. You’ll see what’s in the backup first.',
    action: 'Choose a backup file',
    checking: 'Checking the backup',
    restoring: 'Restoring your diary',
    done: 'Diary restored',
    cancelled: 'Restore cancelled. Your diary is unchanged.',
    confirm: {
      title: 'Replace your diary?',
      message:
        'This backup takes the place of everything in your diary. You can’t undo this.',
      date: 'Backup made: {{date}}',
      action: 'Replace diary',
      current: 'Now',
      backup: 'Backup',
      rowLabel: '{{name}}: {{current}} now, {{backup}} in the backup',
    },
    unchanged: '{{message}} Your diary is unchanged.',
    errors: {
      damagedArchive: {
        title: 'This file is incomplete',
        message:
          'It may not have finished downloading or copying. Get it again, or choose another backup.',
      },
      notBackup: {
        title: 'This isn’t a Platemark backup',
        message: 'Look for a zip file whose name starts with platemark-backup.',
      },
      newerVersion: {
        title: 'This backup is from a newer Platemark',
        message: 'Update the app, then try again.',
      },
      missingMedia: {
        title: 'A photo or video is missing',
        message:
          'This backup lists a file that it doesn’t contain. Choose another backup.',
      },
      danglingId: {
        title: 'A place or person is missing',
        message:
          'This backup mentions one that it doesn’t contain. Choose another backup.',
      },
      invalidData: {
        title: 'This backup is damaged',
        message: 'The diary inside it can’t be read. Choose another backup.',
      },
      unsafeEntry: {
        title: 'This file isn’t safe to open',
        message:
          'It would put files outside your diary, which a Platemark backup never does.',
      },
      tooLarge: {
        title: 'This backup is too large',
        message: 'It holds more text than Platemark can open.',
      },
      notEnoughSpace: {
        title: 'Not enough free space',
        message:
          'Restoring needs about twice the size of the backup file. Free up some space on this phone, then try again.',
      },
      extractionFailed: {
        title: 'Couldn’t unpack this backup',
        message:
          'The file may be damaged, or this phone may have run out of space.',
      },
      openFailed: {
        title: 'Couldn’t open this file',
        message:
          'Check that it has downloaded and that this phone has free space.',
      },
      restoreFailed: {
        title: 'Couldn’t restore this backup',
        message: 'Check that this phone has free space, then try again.',
      },
    },
  },
  export: {
    title: 'Spreadsheets',
    message: 'CSV files for any spreadsheet app.',
    places: {
      label: 'Export places',
      description: 'Ranks, scores, cuisines and notes',
      empty: 'Add a place first',
    },
    visits: {
      label: 'Export visits',
      description: 'Dates, dishes, people and spending',
      empty: 'Log a visit first',
    },
    ready: 'Your spreadsheet is ready',
    done: 'Spreadsheet exported',
    failed: 'Couldn’t make the spreadsheet. Check this phone’s free space.',
  },
} as const;
