export const starterPack = {
  title: 'Starter pack',
  subtitle: 'Midwifery forms with their goals',
  review: {
    title: 'Have your department review these',
    message:
      'The fields and ranges are a machine-drafted proposal that no midwife has checked. You can edit everything afterwards.',
  },
  language: 'Language of the forms',
  goalCount_one: '{{count}} goal',
  goalCount_other: '{{count}} goals',
  added: 'Added',
  forms: 'Forms',
  selectAll: 'Select all',
  targets: 'Targets for this internship',
  degreeTarget: 'of {{target}} in the degree',
  includesRequirements: 'The graduation requirements are added too. Check their counts in Setup.',
  choose: 'Choose forms to add',
  add_one: 'Add {{count}} form',
  add_other: 'Add {{count}} forms',
  applied: 'Forms and goals added',
  addRequirements: 'Use the midwifery requirements',
  requirementsAdded: 'Added. Check the counts against your regulations.',
};
