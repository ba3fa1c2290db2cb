export const lists = {
  empty: {
    title: 'No lists yet',
    message:
      'Group places for date nights or a trip, then send the list to a friend.',
  },
  create: 'Create a list',
  newList: 'New list',
  openList: '{{name}}, {{summary}}',
  options: 'Options for {{name}}',
  beenCount: '{{count, number}} been',
  name: {
    label: 'List name',
    placeholder: 'Date night',
    create: 'Create',
    required: 'Give the list a name.',
    tooLong: 'Keep the name to {{limit}} characters.',
    taken: 'You already have a list with this name.',
  },
  rename: 'Rename list',
  delete: {
    action: 'Delete list',
    title: 'Delete “{{name}}”?',
    message: 'Its places and their visits stay in your diary.',
    done: 'List deleted',
  },
  paste: {
    title: 'Paste a list link',
    description: 'Add a list from a friend',
    message: 'Paste the link, or the whole message it came in.',
    label: 'Link or message',
    confirm: 'Preview',
    missing:
      'There’s no list link here. Look for one that starts with platemark://list',
  },
  membership: {
    title: 'Add to list',
    empty: 'You have no lists yet. Start one with this place.',
  },
  share: {
    action: 'Share as link',
    failed: 'Couldn’t open the share sheet. Try again.',
    message_one:
      'Here’s my list “{{name}}” from Platemark, with {{count, number}} place. Tap the link to add it. If it doesn’t open, copy this whole message, go to Lists in Platemark and choose “Paste a list link”.\n\n{{url}}',
    message_other:
      'Here’s my list “{{name}}” from Platemark, with {{count, number}} places. Tap the link to add it. If it doesn’t open, copy this whole message, go to Lists in Platemark and choose “Paste a list link”.\n\n{{url}}',
    warningTitle: 'Some places will be left out',
    trimmed_one:
      'A link holds up to {{limit}} places, so the last one won’t fit.',
    trimmed_other:
      'A link holds up to {{limit}} places, so the last {{count, number}} won’t fit.',
    unpinned_one:
      '{{count, number}} place needs a pin before it can be shared.',
    unpinned_other:
      '{{count, number}} places need a pin before they can be shared.',
    confirm_one: 'Share {{count, number}} place',
    confirm_other: 'Share {{count, number}} places',
    nothingTitle: 'Nothing to share yet',
    nothingMessage:
      'A link holds places that are on the map. Add a place to this list, or give one a pin.',
  },
  detail: {
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Add places you’ve been to or want to try, in any order.',
    addPlaces: 'Add places',
    showOnMap: 'Show on the map',
    reorderHint: 'Hold a place, then drag it to change the order.',
    moveToTop: 'Move to top',
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove from list',
    moved: 'Moved to position {{position}} of {{total}}',
    removed: 'Removed from the list',
  },
  picker: {
    search: 'Search your places',
    choose: 'Choose places to add',
    confirm_one: 'Add {{count, number}} place',
    confirm_other: 'Add {{count, number}} places',
    emptyTitle: 'No places to add',
    emptyMessage: 'Save a new place first, then add it to this list.',
  },
} as const;
