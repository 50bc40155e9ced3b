import { graduation as totals } from './graduation';
import { priorCredit } from './priorCredit';
import { privacy } from './privacy';
import { requirements } from './requirements';
import { series } from './series';
import { starterPack } from './starterPack';

export const graduation = {
  graduation: totals,
  priorCredit,
  privacy,
  requirements,
  series,
  starterPack,
  errors: {},
};
