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
    empty: 'This form has no answer that can be removed.',
    earlierOnly: 'In an earlier version only',
    commentsHint: 'Use this if a reviewer’s comment repeats the detail in other words.',
    comments: 'Also remove all review comments',
    action: 'Remove answer',
    confirmTitle: 'Remove “{{label}}” for good?',
    confirmMessage:
      'It is deleted from every version of this form, from comments that quote it and from the student’s phone. This cannot be undone. Counts do not change.',
    done: 'Answer removed',
  },
};
