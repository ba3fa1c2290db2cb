export const importList = {
  title: 'Import list',
  savedCount: '{{count, number}} already saved',
  saved: 'Saved',
  placesLabel: 'Places in this list',
  explanation:
    'New places are saved as Want. Places you already have stay as they are.',
  confirm_one: 'Import {{count, number}} place',
  confirm_other: 'Import {{count, number}} places',
  confirmListOnly: 'Import the list',
  imported: 'List imported',
  alreadyImported: 'You already have this list',
  openList: 'Open list',
  unreadable: {
    title: 'This list link can’t be read.',
    message:
      'It may have been cut short on its way. Copy the whole message and paste it, or ask your friend to share the list again.',
  },
} as const;
