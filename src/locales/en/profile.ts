export const profile = {
  title: 'Profile',
  department: 'Department',
  language: 'Language',
  digest: 'Daily e-mail summary',
  digestHint: 'Only on days when something is waiting for you.',
  signOut: 'Sign out',
  confirm: 'Sign out of Pinard?',
  confirmMessage: 'You will need a connection and a new code to sign in again.',
  unsent_one: '{{count}} item has not been sent',
  unsent_other: '{{count}} items have not been sent',
  unsentMessage:
    'Unsent work stays on this device only. It cannot reach your department until you sign in here again.',
};
