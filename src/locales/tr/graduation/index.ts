import { privacy } from './privacy';
import { series } from './series';

export const graduation = { privacy, series, errors: {} };
