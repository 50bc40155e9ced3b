export const errors = {
  last_head: 'The last head of department cannot be deactivated. Add another head first.',
  internship_code_taken: 'Another internship has this code.',
  internship_not_started: 'This internship has not started. Deactivate it instead.',
  template_changed:
    'This form was saved elsewhere while you were editing. Your changes are still here.',
  invalid_image: 'The image could not be read. Remove it and send again.',
  image_too_large: 'The image is over {{max_megapixels}} megapixels. Remove it and send again.',
  already_enrolled: 'This student is already enrolled in this internship.',
  invalid_email: '“{{email}}” is not an e-mail address.',
  invalid_full_name: 'The name is missing or too long.',
  invalid_student_number: 'The student number is missing or too long.',
  invalid_internship_code: 'The internship code is missing or too long.',
  invalid_consultant_email: 'The consultant “{{consultant_email}}” is not an e-mail address.',
  invalid_graduation_year: 'The graduation year must be a year, such as 2028.',
  internship_closed: 'The internship “{{internship_code}}” is closed.',
  unknown_internship: 'No active internship has the code “{{internship_code}}”.',
  unknown_consultant: 'No active consultant has the address “{{consultant_email}}”.',
  duplicate_row: 'An earlier row has the same student and internship.',
  email_unavailable: 'This e-mail address is already in use.',
  email_belongs_to_staff: 'This address belongs to a member of staff.',
  student_deactivated: 'This student is deactivated. Reactivate her in People first.',
  student_number_taken: 'Another student has this number.',
  student_number_mismatch:
    'This address belongs to a student whose number is not “{{student_number}}”. Check for lost leading zeros.',
  damaged_student_number:
    'The spreadsheet changed the student number to “{{student_number}}”. Format the column as text and type it again.',
  damaged_full_name:
    'Letters of this name were lost when the file was saved. Correct it and save as .xlsx.',
  extra_cells: 'This row has more cells than the header. A name may contain a comma.',
  roster_empty: 'The file has no students.',
  roster_unreadable:
    'It is not a readable CSV or .xlsx file. Save it as .xlsx, without a password.',
  roster_malformed: 'Line {{line_number}} has a quotation mark that is misplaced or not closed.',
  roster_missing_columns:
    'These columns are missing: {{missing_columns}}. Line {{line_number}} has: {{found_headers}}. Rename the headers as shown below.',
  roster_duplicate_column:
    'The columns “{{first_header}}” and “{{second_header}}” mean the same. Remove one.',
  roster_several_sheets:
    'Several sheets have a student list: {{sheet_names}}. Save each as its own file.',
  roster_too_many_rows: 'The file has more than {{max_rows}} rows. Split it.',
  roster_workbook_too_large:
    'The workbook holds more than {{max_megabytes}} MB of data. Copy the list into a new one.',
};
