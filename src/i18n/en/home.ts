export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  settings: 'Settings',
  service: { running: 'Service on', off: 'Service off', disconnected: 'Not responding' },
  access: {
    none: 'No access',
    subscribed: 'Subscribed',
    grace: 'Renew now',
    expired: 'Expired',
    revoked: 'Revoked',
  },
  todayFares: 'Accepted fares today',
  masterSwitch: {
    label: 'Auto-accept',
    running: 'Accepting matching offers',
    paused: 'No offers are being accepted',
  },
  source: {
    letter: { A: 'A', B: 'B' },
    lastOffer: 'Last offer read {{elapsedTime}}',
    noOffer: 'No offer read yet',
    notInstalled: 'Not installed on this phone',
  },
  secondApp: {
    title: 'Pause after each accepted ride?',
    message:
      'With two apps on, you could get two rides at once. Laqta can pause after each ride until you resume.',
    confirm: 'Yes, pause',
    decline: 'No, thanks',
  },
  rule: { fare: 'Fare', pickup: 'Pickup' },
  latestOffers: 'Latest offers',
  seeAll: 'See all',
  empty: {
    title: 'No offers yet',
    message: 'Go online in your driver app. Every offer that Laqta reads appears here.',
  },
};
