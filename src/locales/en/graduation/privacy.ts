export const privacy = {
  contactDetails:
    'This looks like a phone number or e-mail address. Remove it if it is a patient’s.',
  label: {
    title: 'This field could identify a patient',
    message: 'A logbook must not hold a patient’s name, ID number, address or telephone.',
  },
  redact: {
    open: 'Remove patient details',
    subtitle: 'Choose the answer that identifies a patient.',
    answer: 'Answer',
    commentsHint: 'Use this if a reviewer’s comment repeats the detail in other words.',
    comments: 'Also remove all review comments',
    action: 'Remove for good',
    warningTitle: 'This cannot be undone',
    warningMessage:
      'The answer is deleted from every version of this form, from comments that quote it and from the student’s phone. Counts do not change.',
    done: 'Answer removed',
  },
};
