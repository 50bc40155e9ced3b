export const goals = {
  title: 'Goals',
  met: 'Met',
  awaitingApproval: 'Awaiting approval',
  pace_one: '{{count}} a week to finish',
  pace_other: '{{count}} a week to finish',
  behind_one: 'Behind · {{count}} a week to finish',
  behind_other: 'Behind · {{count}} a week to finish',
  approved_one: '{{count}} approved',
  approved_other: '{{count}} approved',
  pending_one: '{{count}} pending',
  pending_other: '{{count}} pending',
  metCount_one: '{{metCount}} of {{count}} goal met',
  metCount_other: '{{metCount}} of {{count}} goals met',
  empty: {
    title: 'No goals yet',
    message: 'Your department sets the goals of each internship.',
  },
};
