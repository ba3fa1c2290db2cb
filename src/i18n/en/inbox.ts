export const inbox = {
  saved: 'Saved {{name}}',
  savedMany: 'Saved {{count, number}} shared places',
  show: 'Show',
  addPin: 'Add a pin',
  addPins: 'Add pins',
  failed: 'Couldn’t save what you shared. Platemark will try again.',
  unreadable: {
    title_one: 'A shared place couldn’t be read',
    title_other: '{{count, number}} shared places couldn’t be read',
    message:
      'The rest of your diary is fine. Please share it again from your maps app.',
  },
} as const;
