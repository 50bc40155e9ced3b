export const sync = {
  waiting: '{{items}} waiting to upload',
  savedOnDevice: 'Saved on this device',
  sendNow: 'Send now',
  notUpdated: 'Could not update',
  worksOffline: 'You can keep working.',
  unsent: {
    forms_one: '{{count}} form',
    forms_other: '{{count}} forms',
    reports_one: '{{count}} problem report',
    reports_other: '{{count}} problem reports',
    decisions_one: '{{count}} decision',
    decisions_other: '{{count}} decisions',
    message:
      'Not sent yet: {{items}}. Unsent work stays on this device, and cannot reach your department until you sign in here again.',
  },
  wrongClock: {
    title: 'This device has the wrong date or time',
    message: 'Set it to automatic in the device settings, then check the dates in your drafts.',
  },
  otherTab: {
    title: 'Pinard is open in another tab',
    message: 'Use that tab, or close it and this one will take over. Your drafts are safe.',
  },
  storageFailed: {
    title: 'Your forms could not be opened',
    message:
      'Check that this device has free space and that the app is up to date. In a browser, use a normal window and an https address.',
  },
};
