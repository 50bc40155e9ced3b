export const errors = {
  unknown: 'Something went wrong. Try again.',
  network_error: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unexpected_response:
    'Pinard did not answer. If this Wi-Fi has a login page, sign in to it and try again.',
  internal_error: 'The server had a problem. Try again shortly.',
  database_unavailable: 'The server is not available right now. Try again shortly.',
  mail_unavailable: 'We could not send the e-mail. Try again in a few minutes.',
  not_enrolled: 'Your account is not enrolled; contact your department.',
  forbidden: 'This record does not exist, or you do not have access to it.',
  too_large: 'This is larger than the limit of {{max_megabytes}} MB.',
  invalid_input: 'Some details are not valid. Check them and try again.',
  invalid_values: 'Some answers need correcting.',
  started_on_out_of_range:
    'Its start date is in the future or outside the internship. Correct the date and submit again.',
  enrollment_withdrawn: 'You are no longer enrolled in this internship. Contact your department.',
  upload_period_ended:
    'This internship no longer accepts forms. Your department can extend the deadline.',
  revision_conflict: 'This form has changed. Check it again before you go on.',
  decision_interrupted: 'Pinard was closed before the server confirmed this. It is safe to retry.',
  already_reviewed: 'This form has already been reviewed.',
};
