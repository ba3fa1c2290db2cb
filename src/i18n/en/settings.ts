export const settings = {
  linkFailed: 'Couldn’t open that page.',
  pro: {
    pitch: 'More photos, videos, spending, backups and themes.',
    upgrade: 'See plans',
    manage: 'View plan',
  },
  sections: {
    preferences: 'Preferences',
    data: 'Your data',
    purchases: 'Purchases',
    about: 'About',
  },
  currency: {
    label: 'Default currency',
    description: 'For new visits and spending',
  },
  backup: {
    label: 'Backup and export',
    last: 'Last backup: {{date}}',
    never: 'No backup yet',
  },
  importPlaces: {
    label: 'Import places',
    description: 'From a maps app or a spreadsheet',
  },
  cloudBackup: {
    label: 'Include in iPhone backups',
    included: 'Your diary goes into iCloud and computer backups.',
    excluded: 'Your diary won’t move to a new iPhone by itself.',
    prompt: {
      title: 'Include in iPhone backups?',
      message:
        'Your diary is only on this iPhone, so losing the phone would lose it too. Include it, and it goes into your iCloud and computer backups and moves to your next iPhone. You can change this in Settings.',
      confirm: 'Include',
      cancel: 'Keep it out',
    },
  },
  deleteAll: {
    label: 'Delete all data',
    busyLabel: 'Deleting…',
    hint: 'Erases your diary from this phone.',
    proHint: 'Erases your diary from this phone. You keep Pro.',
    title: 'Delete all data?',
    message:
      'This erases {{places}} and {{visits}} from this phone, with all photos, people, lists and settings. It can’t be undone. A Pro purchase is kept.',
    fieldLabel: 'Type {{word}} to confirm',
    mismatch: 'Type {{word}} in capital letters.',
    confirm: 'Delete everything',
    failed: 'Couldn’t delete your data. Nothing was changed.',
    done: {
      title: 'All data deleted',
      message: 'Your diary is gone from this phone.',
      proMessage: 'Your diary is gone from this phone. You still have Pro.',
    },
    incomplete: {
      title: 'Some files may remain',
      message:
        'Your diary was deleted, but not every file could be removed. Use Delete all data again to finish.',
    },
  },
  appearance: {
    title: 'Appearance',
    option: { theme: '{{name}} theme', icon: '{{name}} icon' },
    lockedOption: '{{name}}, needs Pro',
    theme: 'Theme',
    themeHint: 'Light and dark follow your phone.',
    icon: 'App icon',
    iconHint: {
      ios: 'Shown on your Home Screen.',
      android:
        'The icon changes when you leave the app. You may need to add it to your home screen again.',
    },
    iconFailed: 'Couldn’t change the icon. Try again.',
    names: {
      classic: 'Classic',
      tomato: 'Tomato',
      basil: 'Basil',
      plum: 'Plum',
      lagoon: 'Lagoon',
      espresso: 'Espresso',
      midnight: 'Midnight',
      saffron: 'Saffron',
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your diary stays with you',
    subtitle:
      'Platemark has no account, no ads and no server. We never see your places, visits or photos.',
    map: {
      title: 'The map comes from Yandex',
      message:
        'To draw the map, your phone asks Yandex for tiles. Yandex can see your IP address, details of your device and the areas you look at, which are often where you are or where your places are.\n\nIf you allow location, its map software can read that too, and it may send usage statistics that we can’t inspect. Platemark sends it none of your notes, visits or photos.',
      terms: 'Yandex Maps terms of use',
      policy: 'Yandex privacy policy',
    },
    location: {
      title: 'Location',
      message:
        'Platemark uses it while open, to find nearby places, and keeps no history of it. Search and area names come from a list inside the app.',
    },
    photos: {
      title: 'Photos and videos',
      message:
        'Platemark sees only the ones you pick. Photos are saved without their location. Videos are saved as they are, with any location they hold.',
    },
    sharing: {
      title: 'What you share',
      message:
        'A list link holds the list’s name and its places’ names, pins, cuisines and prices. Backup files and exports aren’t encrypted, and go only where you send them. Directions and “Find it in maps app” give the place to your maps app.',
    },
    backups: {
      title: 'Phone backups',
      ios: 'Your diary is left out of iCloud and computer backups unless you turn on “Include in iPhone backups”.',
      android:
        'Your diary is never backed up to the cloud. It can come with you in a direct transfer to a new phone.',
    },
    purchases: {
      title: 'Purchases',
      message:
        'Payments go through {{storeName}}. Platemark only asks it which plan you have, and never sees your payment details.',
    },
    deletion: {
      title: 'Deleting',
      message:
        '“Delete all data” in Settings erases your diary from this phone. Cached map tiles stay until you remove the app.',
    },
  },
  credits: {
    title: 'Credits',
    subtitle: 'Made with thanks to these projects.',
    website: 'Website',
    websiteOf: '{{name}} website',
    licenseOf: '{{name}} licence: {{license}}',
    geoNames: {
      name: 'GeoNames',
      description:
        'The names and positions of cities and neighbourhoods, merged, filtered and rounded for Platemark.',
      license: 'CC BY 4.0',
    },
    yandex: {
      name: 'Yandex Maps',
      description: 'The map. © Yandex.',
      license: 'Terms of use',
    },
    inter: {
      name: 'Inter',
      description: 'The typeface. © The Inter Project Authors.',
      license: 'SIL OFL 1.1',
    },
    fontAwesome: {
      name: 'Font Awesome Free',
      description: 'The icons. © Fonticons, Inc.',
      license: 'CC BY 4.0',
    },
    cldr: {
      name: 'Unicode CLDR',
      description: 'The names of currencies. © Unicode, Inc.',
      license: 'Unicode Licence v3',
    },
  },
} as const;
