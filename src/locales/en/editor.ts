export const editor = {
  save: 'Save draft',
  submit: 'Submit',
  resubmit: 'Resubmit',
  saved: 'Draft saved',
  submitted: 'Form saved for upload',
  saveFailed: 'This device could not save. Free some space, then try again.',
  saveState: {
    unsaved: 'Saves as you type',
    saved: 'Draft saved on this device',
    failed: 'Not saved',
  },
  countsToward: 'Counts toward {{titles}}',
  countsTowardNothing: 'These answers count toward no goal yet',
  startedOn: 'Day you started this form',
  startedOnHint: 'It must be within the internship, and not in the future.',
};
