export const status = {
  power: { pause: 'Pause', resume: 'Resume' },
  name: {
    service_off: 'Service off',
    service_not_responding: 'Service not responding',
    paused: 'Paused',
    fare_not_set: 'Fare not set',
    no_access: 'No access',
    apps_not_installed: 'No driver app',
    apps_off: 'All apps off',
    app_unreadable: 'Cannot read offers',
    running: 'Running',
  },
  banner: {
    service_off: {
      title: 'Laqta cannot see your offers',
      message: 'Its accessibility service is switched off.',
      action: 'Turn on the service',
    },
    service_not_responding: {
      title: 'Your phone stopped the service',
      message: 'In accessibility settings, switch Laqta off and on again.',
      action: 'Open accessibility settings',
    },
    paused: {
      title: 'Laqta is paused',
      message: 'Offers still go to History, but none is accepted.',
      action: 'Resume accepting',
    },
    fare_not_set: {
      title: 'Set your fare to start',
      message: 'Laqta accepts nothing until it knows which fares you want.',
      action: 'Set your fare',
    },
    no_access: {
      title: 'You need access',
      message: 'Laqta accepts offers only while your access is active.',
      action: 'Get access',
    },
    apps_not_installed: {
      title: 'No supported driver app found',
      message: 'Install your driver app on this phone. If you already have it, tell us.',
      action: 'Message support',
    },
    apps_off: {
      title: 'No driver app is switched on',
      message: 'Laqta accepts offers only from the apps that you switch on.',
      action: 'Switch on {{app}}',
    },
    app_unreadable: {
      title: 'Laqta cannot read {{app}}',
      message: 'Its screen may have changed. Accept its offers yourself for now.',
      action: 'Message support',
    },
  },
  warning: {
    notifications: {
      title: 'Notifications are off',
      message: 'You will not see accepted rides. Tap to turn them on.',
    },
    battery: {
      title: 'Battery saving can stop Laqta',
      message: 'Tap to keep it running all shift.',
    },
    storage: {
      title: 'Could not save to this phone',
      message: 'Recent changes may be lost. Free some space, then tap to retry.',
    },
    notInstalled: {
      title: '{{app}} is not installed',
      message: 'Install it or switch it off. If you do have it, tap for support.',
    },
    ending_soon: { title: 'Your access ends soon', message: 'Tap to keep accepting offers.' },
    grace: {
      title: 'Your access needs renewing',
      message: 'Accepting stops within a day. Tap to renew.',
    },
    expired: { title: 'Your access has ended', message: 'Tap to renew.' },
    revoked: { title: 'Your access was stopped', message: 'Tap to get access again.' },
  },
};
