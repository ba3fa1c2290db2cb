export const duplicates = {
  title: 'You already have {{name}}',
  message:
    '{{summary}}\n\nMerging keeps its pin, rank and visits, and adds the new details.',
  merge: 'Merge',
  keepBoth: 'Keep both',
  merged: 'Merged with {{name}}',
} as const;
