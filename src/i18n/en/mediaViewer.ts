export const mediaViewer = {
  counter: '{{position}} of {{total}}',
  item: {
    photo: 'Photo {{position}} of {{total}}',
    video: 'Video {{position}} of {{total}}',
  },
  previous: 'Previous',
  next: 'Next',
  play: 'Play',
  pause: 'Pause',
  mute: 'Mute',
  unmute: 'Unmute',
  progress: 'Playback position',
  missing: {
    photo: 'This photo can’t be shown',
    video: 'This video can’t be played',
    message: 'Its file is missing or damaged. Edit the visit to replace it.',
  },
  gone: {
    title: 'Nothing to show',
    message: 'These photos are no longer in your diary.',
  },
} as const;
