export const fields = {
  noAnswer: 'No answer',
  redacted: 'Removed for privacy',
  previousAnswer: 'Was {{answer}}',
  futureTime: { title: 'It is not {{time}} yet today', action: 'It was yesterday' },
  errors: {
    required: 'This needs an answer',
    invalid: 'Check this answer',
    too_long: 'Use at most {{maxLength}} characters',
    not_a_number: 'Enter a number, such as 36.8',
    not_an_integer: 'Enter a whole number, without a point or comma',
    ambiguous_number:
      'For thousands, leave out the point or comma. For a decimal, add a 0 at the end.',
    below_min: 'Enter {{min}} or more',
    above_max: 'Enter {{max}} or less',
    future_date: 'Choose today or an earlier day',
    national_id: 'Remove the national ID number. A logbook must not identify a patient.',
    invalid_row: 'Correct the marked observations',
    too_many_rows: 'Record at most {{maxRowCount}} observations',
  },
};
