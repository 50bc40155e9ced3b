import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { listEnrollments, listUsers } from '@/api/people';
import { listInternships } from '@/api/setup';
import type { QueryState } from '@/components/feedback/QueryBoundary';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/providers/sessionContext';

import { buildDirectory, filterPeople, type Directory, type Person, type User } from '../directory';

export function useDirectoryUsers(): UseQueryResult<User[]> {
  const { api } = useSession();
  return useQuery({ queryKey: ['directory', 'users'], queryFn: () => listUsers(api) });
}

/** The whole department, so that searching and filtering need no request. */
export function useDirectory(): UseQueryResult<Directory> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['directory'],
    queryFn: async () =>
      buildDirectory(
        ...(await Promise.all([listUsers(api), listEnrollments(api), listInternships(api)])),
      ),
  });
}

export function usePerson(
  userId: string,
): QueryState<Person> & { refetch: () => Promise<unknown> } {
  const { data, error, isFetching, refetch } = useDirectory();
  const person = data?.people.find(({ id }) => id === userId);
  const isMissing = data && !person && !isFetching;
  return {
    data: person,
    error: error ?? (isMissing ? new ApiError('forbidden', 403) : null),
    isFetching,
    refetch,
  };
}

/** The people who can be a student's consultant, in alphabetical order. */
export function useActiveStaff(): Person[] {
  const staff = filterPeople(useDirectory().data?.people ?? [], { filter: 'staff' });
  return useFormatter().sortByText(staff, (person) => person.full_name);
}
