export const home = {
  tab: 'Home',
  greeting: 'Hello, {{name}}',
  daysLeft_one: 'last day',
  daysLeft_other: '{{count}} days left',
  startsIn_one: 'starts tomorrow',
  startsIn_other: 'starts in {{count}} days',
  ended: 'ended',
  consultant: 'Consultant: {{name}}',
  noConsultant: 'No consultant assigned yet',
  draftProgress: 'Draft · {{answeredCount}} of {{fieldCount}} answered',
  nextGoal: 'Next goal',
  allGoals: 'All goals',
  empty: {
    title: 'No internship yet',
    message: 'It will appear here when your department enrols you.',
  },
};
