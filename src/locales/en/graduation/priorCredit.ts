export const priorCredit = {
  title: 'Prior credit',
  description: 'Counts from a paper logbook or a transfer.',
  empty: 'None recorded',
  add: 'Add credit',
  requirement: 'Requirement',
  count: 'Count',
  note: 'Source',
  noteHint: 'Such as “Paper logbook, year 3”. It is printed in the logbook.',
  saved: 'Prior credit recorded',
  deleted: 'Prior credit deleted',
  delete: {
    label: 'Delete {{title}}',
    title: 'Delete this prior credit?',
    message: 'The total of “{{requirement_title}}” goes down by {{credit_count}}.',
  },
};
