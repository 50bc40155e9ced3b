import { audit } from './audit';
import { builder } from './builder';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { help } from './help';
import { people } from './people';
import { roster } from './roster';
import { setup } from './setup';

export const management = { audit, builder, dashboard, errors, help, people, roster, setup };
