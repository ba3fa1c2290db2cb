export const pro = {
  name: 'Platemark Pro',
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  status: {
    monthly: 'You’re on the monthly plan.',
    yearly: 'You’re on the yearly plan.',
    lifetime: 'It’s yours for life. Thank you.',
  },
  storeName: { ios: 'the App Store', android: 'Google Play' },
  accountName: { ios: 'Apple Account', android: 'Google Account' },
  manageSubscription: 'Manage subscription',
  restore: {
    label: 'Restore purchases',
    shortLabel: 'Restore',
    busyLabel: 'Restoring…',
    success: 'Pro is restored. Welcome back.',
    unreachable:
      'Couldn’t reach {{storeName}}. Check your connection and try again.',
    notFound: {
      title: 'Nothing to restore',
      message:
        'This {{accountName}} has no active Pro purchase. If you bought Pro with another account, switch to it and try again.',
    },
  },
} as const;
