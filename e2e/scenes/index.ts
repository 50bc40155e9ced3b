import * as review from './review';
import * as student from './student';

export const SCENES = [student, review].flatMap(({ scenes }) => scenes);
