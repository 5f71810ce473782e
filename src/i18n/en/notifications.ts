export const notifications = {
  channel: { status: 'Status', rides: 'Accepted rides', alerts: 'Alerts' },
  action: { pause: 'Pause', resume: 'Resume', capture: 'Capture now' },
  status: {
    service_off: { title: 'Service off', body: 'No offers are being read. Tap to turn it on.' },
    service_not_responding: {
      title: 'Service not responding',
      body: 'No offers are being read. Tap to fix it.',
    },
    paused: { title: 'Paused — {{count}} accepted today', body: 'No offers are being accepted.' },
    fare_not_set: { title: 'Fare not set', body: 'Set your fare to start accepting offers.' },
    no_access: { title: 'No access', body: 'No offers are being accepted. Tap to get access.' },
    apps_not_installed: { title: 'No driver app', body: 'No supported driver app is installed.' },
    apps_off: { title: 'All driver apps are off', body: 'Switch one on to accept its offers.' },
    app_unreadable: {
      title: 'Cannot read offers',
      body: 'Check your driver app and accept offers yourself.',
    },
    running: { title: 'Running — {{count}} accepted today', body: 'Accepting matching offers.' },
  },
  ride: {
    accepted: 'Ride accepted · {{fare}}',
    unconfirmed: 'Not confirmed, check the app',
    pickup: 'From: {{pickup}}',
    destination: 'To: {{destination}}',
    paused: 'Laqta is paused. Resume when you are free.',
  },
  unreadable: {
    title: 'Laqta cannot read {{app}}',
    body: 'Its last offers could not be read. Accept them yourself for now, and message support.',
  },
  capture: {
    armed: 'The next offer screen will be saved on this phone.',
    saved: { title: 'Screen saved', body: 'It stays on this phone. Tap to see it.' },
    save_failed: { title: 'Screen not saved', body: 'Free some space on the phone and try again.' },
    timed_out: { title: 'Capture stopped', body: 'No offer appeared within 5 minutes.' },
  },
};
