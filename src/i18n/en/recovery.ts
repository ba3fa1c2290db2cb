export const recovery = {
  newerVersion: {
    title: 'Update Platemark',
    message:
      'This diary was saved by a newer version of Platemark. It hasn’t been changed. Update the app to open it.',
  },
  unreadable: {
    title: 'Your diary can’t be opened',
    message:
      'Nothing has been deleted or changed. Check that your phone has free space and try again, or keep a copy of the diary file.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Everything you saved is still in your diary.',
  },
  shareFile: 'Share the diary file',
  shareFailed: 'The diary file couldn’t be shared.',
} as const;
