export const forms = {
  title: 'Forms',
  count_one: '{{count}} form in your logbook',
  count_other: '{{count}} forms in your logbook',
  new: 'New form',
  pickTemplate: 'What would you like to record?',
  editAndResubmit: 'Edit and resubmit',
  late: 'Sent after the internship ended',
  sentVersion: 'The version that your consultant has',
  noMatch: 'No forms with this status',
  notRunning: 'You can start a form while one of your internships is running.',
  filters: {
    draft: 'Drafts',
    queued: 'Queued',
    pending: 'Pending',
    rejected: 'Rejected',
    approved: 'Approved',
  },
  empty: {
    title: 'No forms yet — start your first form',
    message: 'Forms work without signal and upload when you are back online.',
  },
  noTemplates: {
    title: 'No forms to fill in',
    message:
      'Your department has not added forms to this internship yet. You can tell them from the Help tab.',
  },
  missing: {
    title: 'This form is not in your logbook',
    message: 'It may be a draft on another device, or a draft that you deleted.',
  },
  delete: {
    action: 'Delete draft',
    title: 'Delete this draft?',
    message: 'It has not been sent, and it cannot be brought back.',
    keepsSent: 'Only your unsent changes are deleted. The form that you sent stays.',
  },
  notice: {
    queued: 'Waiting to upload',
    queuedMessage: 'It is saved on this device and will be sent when there is a connection.',
    serverFailed:
      'The server had a problem with this form. It is saved on this device, and we keep trying.',
    refused: 'Not delivered',
    rejected: 'Why it was rejected',
    conflict: 'Another version was sent first',
    conflictMessage:
      'Your changes are kept here as a draft. You can delete it, or send it if the other version is rejected.',
  },
  history: {
    title: 'History',
    submitted: 'Submitted',
    resubmitted: 'Resubmitted',
    approved: 'Approved',
    rejected: 'Rejected',
    reverted: 'Approval withdrawn',
  },
};
