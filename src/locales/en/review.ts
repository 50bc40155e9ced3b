export const review = {
  title: 'Review',
  oldestFirst: 'Oldest first',
  approve: 'Approve',
  approved: 'Form approved',
  rejected: 'Form rejected',
  empty: {
    title: 'Nothing to review',
    message: 'New forms from your students will appear here.',
  },
  reject: {
    open: 'Reject',
    title: 'Why are you rejecting this form?',
    subtitle: '{{name}} sees your reason and can resubmit.',
    reason: 'Reason',
    tooShort: 'Write a reason of at least 5 characters',
    confirm: 'Reject form',
  },
};
