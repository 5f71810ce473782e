export const common = {
  appName: 'Laqta',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  retry: 'Retry',
  loading: 'Loading',
  offline: 'Offline',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  tab: { Home: 'Home', Rules: 'Rules', History: 'History', Statistics: 'Statistics' },
  launch: {
    storageFailed: {
      title: 'Could not open your saved settings',
      message:
        'Nothing was erased, but Laqta accepts no offers until they open. If this keeps happening, restart your phone.',
    },
    crashed: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Your rules and history are safe.',
    },
  },
  date: {
    today: 'Today',
    yesterday: 'Yesterday',
    dateAndTime: '{{date}}, {{time}}',
    weekdayAndDate: '{{weekday}}, {{date}}',
  },
  duration: {
    minutes_one: '{{count}} min',
    minutes_other: '{{count}} min',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    ago: '{{duration}} ago',
    justNow: 'just now',
    remaining: '{{duration}} left',
  },
};
