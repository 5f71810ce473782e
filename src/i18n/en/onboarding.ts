export const onboarding = {
  welcome: {
    headline: 'Eyes on the road.',
    headlineAccent: 'Good rides accepted.',
    introduction: 'Set your fare and pickup limits once. Laqta accepts the offers that match.',
    countryQuestion: 'Where do you drive?',
    ageConfirmation: 'I am 18 or older',
  },
  disclosure: {
    title: 'What Laqta reads and taps',
    introduction:
      'Laqta uses Android’s accessibility service to accept offers for you, even while Laqta is closed.',
    reads: {
      title: 'Reads driver apps only',
      body: 'It finds each offer’s fare, pickup time, distance, pickup and destination. It reads no other app.',
    },
    taps: {
      title: 'Taps Accept, nothing else',
      body: 'Only on offers that match your rules. You can pause it at any time.',
    },
    nextStep: 'Next, choose Laqta in the list and switch it on.',
    agree: 'I agree',
    decline: 'Not now',
  },
  setup: {
    title: 'Set up your phone',
    progress_one: '1 of 3 steps done. We bring you back after each one.',
    progress_other: '{{count}} of 3 steps done. We bring you back after each one.',
    complete: 'All 3 steps are done.',
    status: { done: 'Done', pending: 'Pending', skipped: 'Skipped', not_responding: 'Stopped' },
    steps: {
      accessibility: {
        title: 'Accessibility',
        description: 'Reads offers and taps Accept',
        action: 'Open accessibility settings',
      },
      notifications: {
        title: 'Notifications',
        description: 'Shows rides and Pause',
        action: 'Allow notifications',
        skip: 'Skip notifications for now',
      },
      battery: {
        title: 'Battery',
        description: 'Keeps Laqta running all shift',
        action: 'Open battery settings',
        skip: 'Skip battery for now',
      },
    },
    openNotificationSettings: 'Open notification settings',
    openAppInfo: 'Open App info',
    openFailed: 'Could not open it. Find Laqta in your phone’s Settings.',
    stillOff: {
      title: 'Laqta is still switched off',
      body: 'Look under “Downloaded apps” or “Installed apps”. If the switch is greyed out or says “Restricted setting”:',
      openMenu: 'In App info, tap the three dots at the top.',
      allow: 'Tap “Allow restricted settings”.',
      retry: 'Open accessibility settings again and switch Laqta on.',
    },
    notResponding: {
      title: 'Switched on, but not responding',
      body: 'Your phone stopped the service. In accessibility settings, switch Laqta off, then on again.',
    },
    notificationsBlocked: {
      title: 'Notifications are blocked',
      body: 'Your phone will not ask again. Switch them on for Laqta in its settings.',
    },
    capture: { title: 'Capture (optional)', description: 'Saves a screen to troubleshoot' },
    advice: {
      xiaomi: {
        title: 'One more step on Xiaomi',
        body: 'In App info, switch on Autostart, or your phone may stop Laqta mid-shift.',
      },
      huawei: {
        title: 'One more step on Huawei',
        body: 'Search your phone’s Settings for “App launch”. Set Laqta to “Manage manually” and allow auto-launch.',
      },
      honor: {
        title: 'One more step on Honor',
        body: 'Search your phone’s Settings for “App launch”. Set Laqta to “Manage manually” and allow auto-launch.',
      },
      oppo: {
        title: 'One more step on Oppo',
        body: 'In App info, open Battery usage and allow auto launch and background activity.',
      },
      tecno: {
        title: 'One more step on Tecno',
        body: 'In Phone Master, open Auto-start management and allow Laqta.',
      },
      infinix: {
        title: 'One more step on Infinix',
        body: 'In Phone Master, open Auto-start management and allow Laqta.',
      },
      samsung: {
        title: 'One more step on Samsung',
        body: 'Keep Laqta out of “Sleeping apps”: in App info, open Battery and choose Unrestricted.',
      },
    },
    privacyNote: 'Fares and addresses are read on this phone and never leave it.',
  },
};
