export const paywall = {
  headline: 'Savour every meal',
  subtitle: 'More memories, more insight and a diary that looks like yours.',
  benefitsTitle: 'Everything in Pro',
  features: {
    media: {
      headline: 'Keep every course',
      subtitle: 'Add up to {{mediaLimit}} photos and videos to each visit.',
      label: 'More photos, plus videos',
      description:
        '{{mediaLimit}} a visit, with clips up to {{videoSeconds}} seconds',
    },
    spending: {
      headline: 'See what you spend',
      subtitle: 'The cost of eating out, added up month by month.',
      label: 'Spending insights',
      description: 'What you spent, month by month',
    },
    backup: {
      headline: 'Never lose a meal',
      subtitle:
        'Save your whole diary as one file, and restore it on any phone.',
      label: 'Backup and restore',
      description: 'Your whole diary in one file',
    },
    export: {
      headline: 'Take it anywhere',
      subtitle: 'Open your places and visits in any spreadsheet.',
      label: 'Spreadsheet export',
      description: 'Places and visits as CSV files',
    },
    avatars: {
      headline: 'Give each place a face',
      subtitle: 'Pick an emoji or a photo, and spot it on the map.',
      label: 'Place avatars',
      description: 'Your own emoji or photo, on pins too',
    },
    themes: {
      headline: 'Season it to taste',
      subtitle: 'Dress Platemark in tomato, basil, plum and more.',
      label: 'Themes',
      description: '{{themeCount}} more colours, in light and dark',
    },
    icons: {
      headline: 'Pick your own icon',
      subtitle: 'Give Platemark a new look on your home screen.',
      label: 'App icons',
      description: '{{iconCount}} more for your home screen',
    },
  },
  plans: {
    label: 'Plan',
    loading: 'Loading prices',
    saving: 'Save {{percent}}%',
    period: { monthly: 'a month', yearly: 'a year', lifetime: 'once' },
    billing: {
      monthly: '{{price}} a month. Renews automatically until you cancel.',
      yearly: '{{price}} a year. Renews automatically until you cancel.',
      lifetime: 'One payment of {{price}}. Nothing renews.',
    },
  },
  purchase: {
    monthly: 'Subscribe for {{price}} a month',
    yearly: 'Subscribe for {{price}} a year',
    lifetime: 'Buy Lifetime for {{price}}',
  },
  changePlan: {
    title: 'Change plan',
    monthly: 'Switch to monthly for {{price}}',
    yearly: 'Switch to yearly for {{price}}',
    lifetime: 'Buy Lifetime for {{price}}',
  },
  lifetimeWarning: {
    title: 'Lifetime doesn’t cancel your subscription',
    message: 'Cancel it yourself in {{storeName}}, or it will keep renewing.',
    reminder: 'If you subscribed before, check that it’s cancelled.',
  },
  unreachable: {
    title: 'Can’t reach {{storeName}}',
    message: 'Check your connection and try again.',
    purchaseMessage:
      'Check your connection and try again. If the payment went through, Pro unlocks by itself.',
  },
  cancelled: 'Purchase cancelled. You weren’t charged.',
  refused: {
    title: 'The purchase didn’t go through',
    message:
      'Nothing has changed. Check the payment method of your {{accountName}} and try again.',
  },
  pending: {
    title: 'Your purchase is pending',
    toast: 'Waiting for the payment to be confirmed.',
    message:
      'It takes effect as soon as {{storeName}} confirms the payment. You can close this page.',
  },
  active: { headline: 'You have Pro' },
  success: {
    headline: 'Welcome to Pro',
    subtitle: 'Everything is unlocked. Thank you!',
    changedHeadline: 'Your plan has changed',
    deferredHeadline: 'Your plan will change',
    deferredSubtitle: 'The new plan starts when your current period ends.',
  },
  legal:
    'Payment is charged to your {{accountName}} when you confirm. A subscription renews automatically at the price shown, unless you cancel at least 24 hours before the period ends. Manage or cancel it at any time in {{storeName}}. If Pro ends, your places, visits and photos all stay.',
  terms: 'Terms of Use',
  privacy: 'Privacy Policy',
} as const;
