import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/providers/servicesContext';

const ROUTE_UPDATE_DELAY_MS = 250;

/**
 * Returns the id of the open submission, and its setter. A change of route parameters renders every
 * navigator, so the id is state, and the route (the URL) follows after the submission is painted.
 */
export function useOpenSubmissionId({
  route,
  navigation,
}: ScreenProps<'SubmissionReview'>): [string, (submissionId: string) => void] {
  const { clock } = useServices();
  const parameterId = route.params.submissionId;
  const [submissionId, setSubmissionId] = useState(parameterId);
  const [previousParameterId, setPreviousParameterId] = useState(parameterId);
  if (parameterId !== previousParameterId) {
    setPreviousParameterId(parameterId);
    setSubmissionId(parameterId);
  }
  useEffect(() => {
    if (submissionId === parameterId) return;
    return clock.schedule(() => navigation.setParams({ submissionId }), ROUTE_UPDATE_DELAY_MS);
  }, [clock, navigation, parameterId, submissionId]);
  return [submissionId, setSubmissionId];
}
