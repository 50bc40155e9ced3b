export const signIn = {
  tagline: 'Your clinical logbook',
  title: 'Sign in',
  introduction:
    'Enter the e-mail address that your department has for you. We will send you a code.',
  sendCode: 'Send code',
  checkEmail: 'Check your e-mail',
  codeSent: 'We sent a 6-digit code to {{email}}',
  code: '6-digit code',
  changeEmail: 'Change e-mail',
  resend: 'Send again',
  resendIn: 'Send again in 0:{{seconds}}',
  wrongCode_one: 'That code is not right. You have {{count}} try left.',
  wrongCode_other: 'That code is not right. You have {{count}} tries left.',
  codeEnded: 'That code no longer works. Ask for a new one.',
  waitMinutes_one: 'Too many codes were requested. Try again in {{count}} minute.',
  waitMinutes_other: 'Too many codes were requested. Try again in {{count}} minutes.',
  waitHours_one: 'Too many codes were requested. Try again in {{count}} hour.',
  waitHours_other: 'Too many codes were requested. Try again in {{count}} hours.',
  sessionEnded: 'You have been signed out',
  undelivered_one:
    '{{count}} form was not delivered. It stays on this device until you sign in again.',
  undelivered_other:
    '{{count}} forms were not delivered. They stay on this device until you sign in again.',
};
