export const validation = {
  email: 'Enter an e-mail address, such as name@university.edu.',
  required: 'Fill this in.',
  choose: 'Choose one.',
  optional: 'Optional',
  tooLong: 'Use {{maxLength}} characters or fewer.',
  integerRange: 'Enter a whole number from {{min}} to {{max}}.',
  year: 'Enter a year, such as 2028.',
  date: 'Choose a date.',
  saved: 'Saved',
};
