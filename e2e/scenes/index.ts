import * as graduation from './graduation';
import * as management from './management';
import * as reporting from './reporting';
import * as review from './review';
import * as student from './student';

export const SCENES = [student, review, management, reporting, graduation].flatMap(
  ({ scenes }) => scenes,
);
