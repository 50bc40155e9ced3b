import type { en } from '../en';
import { common } from './common';
import { editor } from './editor';
import { errors } from './errors';
import { fields } from './fields';
import { forms } from './forms';
import { goals } from './goals';
import { home } from './home';
import { profile } from './profile';
import { review } from './review';
import { signIn } from './signIn';
import { sync } from './sync';
import { validation } from './validation';

export const tr: typeof en = {
  common,
  editor,
  errors,
  fields,
  forms,
  goals,
  home,
  profile,
  review,
  signIn,
  sync,
  validation,
};
