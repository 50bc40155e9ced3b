export const dashboard = {
  title: 'Dashboard',
  students: 'Students',
  overdue: 'Over 7 days',
  problems: 'Problems',
  reviewQueue: 'Review queue',
  unassignedStudents_one: '{{count}} student has no consultant',
  unassignedStudents_other: '{{count}} students have no consultant',
  unassignedForms_one: '{{count}} form has no reviewer',
  unassignedForms_other: '{{count}} forms have no reviewer',
  openProblems_one: '{{count}} problem report is unresolved',
  openProblems_other: '{{count}} problem reports are unresolved',
  onlyHeadCanReview: 'Review them, or assign a consultant',
  queue_one: '{{name}}: {{count}} form waiting',
  queue_other: '{{name}}: {{count}} forms waiting',
  oldest_one: 'Oldest {{count}} day',
  oldest_other: 'Oldest {{count}} days',
  overdueCount: '{{number}} over 7 days',
  sentToday: 'Sent today',
  allClear: {
    title: 'Nothing needs you',
    message: 'Every student has a consultant, and no form is waiting.',
  },
  steps: {
    title: 'Set up your department',
    internship: {
      title: 'Add a course and an internship',
      message: 'Where and when students practise',
    },
    forms: {
      title: 'Add goals and forms',
      message: 'Take the starter pack, or build your own',
    },
    consultants: {
      title: 'Add consultants',
      message: 'They review the forms. You can too.',
    },
    students: {
      title: 'Enrol students',
      message: 'From a spreadsheet, or one at a time',
    },
  },
};
