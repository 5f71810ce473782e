export const capture = {
  title: 'Captures',
  start: 'Start a capture',
  stop: 'Stop waiting',
  privacyNote: 'Captures can show addresses, so they stay on this phone and cannot be shared.',
  empty: {
    title: 'No captures yet',
    body: 'Offers not being read? Save an offer screen to see what Laqta finds in it.',
  },
  status: {
    armed: { title: 'Waiting for an offer', body: 'Stops by itself after 5 minutes' },
    triggered: {
      title: 'Waiting for your driver app',
      body: 'Open it, and its screen is saved at once',
    },
    saved: { title: 'Screen saved', body: 'Open it below to see what Laqta read.' },
    save_failed: {
      title: 'Screen not saved',
      body: 'Free some space on the phone and start again.',
    },
    timed_out: {
      title: 'No offer appeared in 5 minutes',
      body: 'Start again when you are online in your driver app.',
    },
  },
  instructions: {
    switchApp: 'Switch to your driver app.',
    waitForOffer: 'The next offer screen is saved by itself.',
    captureNow: 'If it is not, pull down the notifications and tap “Capture now”.',
  },
  serviceOff: {
    title: 'The service is not running',
    body: 'Laqta needs the accessibility service to save a screen.',
    action: 'Open setup',
  },
  listTitle: 'Saved on this phone',
  loadFailed: { title: 'Could not read your captures', body: 'Nothing was deleted. Try again.' },
  deletion: {
    action: 'Delete the capture of {{time}}',
    question: 'Delete this capture?',
    message: 'It is removed from this phone for good.',
    confirm: 'Delete',
    deleted: 'Capture deleted',
    failed: 'Could not delete the capture. Try again.',
  },
  detail: {
    title: 'Capture',
    verdict: {
      readable: {
        title: 'Laqta can read this offer',
        body: 'It found everything it needs to decide.',
      },
      incomplete: {
        title: 'Part of this offer is missing',
        body: 'Tell support which part was not found.',
      },
      idle: { title: 'No offer on this screen', body: 'If an offer was showing, message support.' },
      unavailable: { title: 'The offer had gone', body: 'It expired or went to another driver.' },
    },
    fields: {
      fare: 'Fare',
      pickupMin: 'Pickup time',
      distanceKm: 'Distance',
      pickup: 'Pickup',
      destination: 'Destination',
      acceptControl: 'Accept button',
    },
    found: 'Found',
    notFound: 'Not found',
    structure: 'Screen structure',
    nodeCount_one: '1 item',
    nodeCount_other: '{{count}} items',
    node: { clickable: 'Tappable', disabled: 'Disabled', hidden: 'Hidden' },
    unreadable: { title: 'This capture cannot be opened', body: 'Delete it and start a new one.' },
  },
};
