export const settings = {
  title: 'Settings',
  sections: {
    rides: 'Accepted rides',
    app: 'App',
    data: 'Data on this phone',
    help: 'Licence and help',
  },
  voice: {
    enabled: 'Read rides aloud',
    language: 'Voice language',
    languageLabel: 'Voice language: {{languageName}}',
    languages: { ar: 'Arabic', en: 'English' },
    test: 'Test the voice',
    quietOnSilent: 'Quiet on silent or vibrate',
    spoken: 'Playing a sample ride. No sound? Turn the volume up.',
    muted: 'Your phone is on silent or vibrate, so Laqta stays quiet.',
    failed: 'Could not play the voice. Try again.',
    missing: {
      title: { ar: 'No Arabic voice on this phone', en: 'No English voice on this phone' },
      body: 'Rides are not read aloud until you download one. Laqta uses offline voices only, so that addresses stay on your phone.',
      action: 'Download a voice',
      openFailed: 'Search your phone’s Settings for “Text-to-speech”.',
    },
    sample: {
      JO: { pickup: 'Abdali Boulevard', destination: 'City Mall' },
      SA: { pickup: 'Olaya Street', destination: 'King Khalid Airport' },
    },
  },
  pauseAfterAccept: 'Pause after each ride',
  country: {
    title: 'Country',
    JO: {
      name: 'Jordan',
      description: 'Jordanian dinar · Apps A and B',
      changeTitle: 'Switch to Jordan?',
      changeMessage:
        'The currency becomes Jordanian dinars and your fare rule is reset. Nothing is accepted until you set a new fare.',
    },
    SA: {
      name: 'Saudi Arabia',
      description: 'Saudi riyal · App A',
      changeTitle: 'Switch to Saudi Arabia?',
      changeMessage:
        'The currency becomes Saudi riyals, App B is switched off and your fare rule is reset. Nothing is accepted until you set a new fare.',
    },
    confirm: 'Switch',
  },
  language: { title: 'Language', system: 'System', ar: 'العربية', en: 'English' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  setup: { title: 'Phone setup', progress: '{{doneCount}} of 3' },
  clearHistory: {
    title: 'Clear history',
    question: 'Clear your history?',
    message:
      'All offers, statistics and captures are deleted from this phone for good. Your rules and licence stay.',
    confirm: 'Clear',
    cleared: 'History cleared',
    failed: 'Could not clear everything',
    retryHint: 'Some data is still on this phone. Tap to try again.',
  },
  licence: {
    title: 'Licence',
    until: 'Until {{date}}',
  },
  version: 'Laqta version {{version}}',
  support: {
    title: 'Message support',
    headline: 'How can we help?',
    introduction:
      'Your messaging app opens with your support ID and app version filled in. Nothing is sent until you send it.',
    supportId: 'Support ID',
    draft: 'Hello, I need help with Laqta.\nSupport ID: {{supportId}}\nApp version: {{version}}',
    openChat: 'Write a message',
    openFailed: 'No app could open the chat. Install a messaging app or a browser, then try again.',
    troubleshooting: {
      title: 'Quick answers',
      history: {
        title: 'An offer was not accepted',
        subtitle: 'History gives the reason for each one',
      },
      setup: { title: 'Laqta stops by itself', subtitle: 'Check your phone’s setup' },
      capture: {
        title: 'Offers are not being read',
        subtitle: 'Capture a screen to see what is missing',
      },
    },
    crash: {
      available: 'Error report',
      title: 'Laqta ran into an error',
      description: 'This is the whole report. It has no fares, addresses or other screen text.',
      send: 'Write with this report',
      skip: 'Write without the report',
      delete: 'Delete the report',
    },
  },
  privacy: {
    title: 'Privacy and disclaimer',
    local: {
      title: 'Stays on your phone',
      offers: {
        title: 'Offers and history',
        body: 'Screen text is processed here. Fares, pickups and destinations never leave your phone. History is kept for 90 days.',
      },
      captures: {
        title: 'Captures',
        body: 'A driver app’s screen is saved only when you start a capture.',
      },
      setup: {
        title: 'Setup switches',
        body: 'During a setup step that you start, Laqta checks that its switch is on and brings you back.',
      },
    },
    sent: {
      title: 'All that is ever sent',
      licence: {
        title: 'To check your access',
        body: 'A device identifier, the app version, and your licence key if you enter one. Like any website, our server sees your IP address.',
      },
      trial: {
        title: 'For the free day',
        body: 'Your phone number. We keep it so that each number gets one free day.',
      },
      subscription: {
        title: 'For a subscription',
        body: 'Google Play’s purchase confirmation, which we keep. We never see your card.',
      },
      support: {
        title: 'When you message support',
        body: 'Your support ID and the app version. An error report goes only if you choose, and has no screen text.',
      },
    },
    disclaimer: {
      title: 'Disclaimer',
      independence: {
        title: 'Laqta is independent',
        body: 'It is not made, approved or supported by any driver app.',
      },
      terms: {
        title: 'Check your driver app’s terms',
        body: 'They may forbid tools like Laqta, and your account there could be restricted. Using Laqta is your decision.',
      },
      adults: {
        title: 'For drivers aged 18 and over',
        body: 'You are responsible for each accepted ride. Change your rules only when parked.',
      },
    },
  },
};
