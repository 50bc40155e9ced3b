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
import { management } from './management';
import { reporting } from './reporting';
import { graduation } from './graduation';

export const tr: typeof en = {
  common,
  editor,
  fields,
  forms,
  goals,
  home,
  profile,
  review,
  signIn,
  sync,
  validation,
  ...management,
  ...reporting,
  ...graduation,
  errors: { ...errors, ...management.errors, ...reporting.errors, ...graduation.errors },
};
