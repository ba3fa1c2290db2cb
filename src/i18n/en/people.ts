export const people = {
  title: 'People',
  introduction:
    'Everyone you’ve eaten with. Tap a name to rename, merge or delete it.',
  empty: {
    title: 'No people yet',
    message: 'Add who came when you log a visit, and they’ll appear here.',
  },
  rename: {
    title: 'Rename {{name}}',
    label: 'Name',
    required: 'Enter a name.',
    tooLong: 'Keep it to {{limit}} characters.',
  },
  merge: {
    action: 'Merge with someone else',
    description: 'For one person saved under two names',
    pickerTitle: 'Merge into',
    pickerMessage: 'Who is the same person as {{name}}?',
    search: 'Search people',
    title: 'Merge {{source}} into {{target}}?',
    duplicateTitle: '{{target}} is already in your diary',
    message:
      'Visits with {{source}} become visits with {{target}}. This can’t be undone.',
    confirm: 'Merge',
    done: 'Merged into {{target}}',
  },
  delete: {
    title: 'Delete {{name}}?',
    message: 'Your visits and places stay. Only the name is taken off them.',
    done: 'Deleted {{name}}',
  },
} as const;
