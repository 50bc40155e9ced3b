export const goals = {
  title: 'Goals',
  internship: 'This internship',
  met: 'Met',
  awaitingApproval: 'Awaiting approval',
  pace: '{{formCount}} a week to finish',
  remaining: '{{formCount}} more to send',
  behind: 'Behind',
  approved_one: '{{count}} approved',
  approved_other: '{{count}} approved',
  pending_one: '{{count}}\u00a0pending',
  pending_other: '{{count}}\u00a0pending',
  metCount_one: '{{metCount}} of {{count}} goal met',
  metCount_other: '{{metCount}} of {{count}} goals met',
  empty: {
    title: 'No goals yet',
    message: 'Your department sets the goals of each internship. They will appear here.',
  },
};
