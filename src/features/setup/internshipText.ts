import type { Internship } from '@/api/types';
import { joinDetails } from '@/domain/text';

export function describeInternship({ code, site_name }: Internship): string {
  return joinDetails(code, site_name);
}
