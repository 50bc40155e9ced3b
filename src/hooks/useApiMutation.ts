import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Api } from '@/api/Api';
import type { ApiError } from '@/api/ApiError';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { useSession } from '@/providers/sessionContext';

import { useErrorMessage } from './useErrorMessage';

export type ApiMutation<Variables, Result> = UseMutationResult<Result, ApiError, Variables>;

interface ApiMutationOptions {
  successMessage?: string;
  /** Set when the caller shows `mutation.error` itself, as a form or a sheet does. */
  isErrorShownInline?: boolean;
}

/** A write that reports its outcome, and afterwards refetches whatever is on screen. */
export function useApiMutation<Variables, Result>(
  request: (api: Api, variables: Variables) => Promise<Result>,
  { successMessage, isErrorShownInline }: ApiMutationOptions = {},
): ApiMutation<Variables, Result> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  return useMutation<Result, ApiError, Variables>({
    mutationFn: (variables) => request(api, variables),
    onSuccess: () => successMessage && showSnackbar(successMessage),
    onError: (error) => isErrorShownInline || showSnackbar(describeError(error), 'error'),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
