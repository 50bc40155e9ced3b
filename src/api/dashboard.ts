import type { Api } from './Api';
import type { Schemas } from './types';

export function getDashboard(api: Api): Promise<Schemas['DashboardResponse']> {
  return api.get('/dashboard');
}
