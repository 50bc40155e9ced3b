export const profile = {
  title: 'Profile',
  department: 'Department',
  language: 'Language',
  digest: 'Daily e-mail summary',
  digestHint: 'Only on days when something is waiting for you.',
  signOut: 'Sign out',
  confirm: 'Sign out of Pinard?',
  confirmMessage: 'You will need a connection and a new code to sign in again.',
  confirmUnsent: 'Sign out with unsent work?',
};
