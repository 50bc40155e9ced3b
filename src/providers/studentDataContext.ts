import { createContext } from 'react';

import type { StudentData } from '@/offline/StudentData';

import { useRequiredContext } from './useRequiredContext';

/** Null for staff, who keep no data on the device. */
export const StudentDataContext = createContext<StudentData | null>(null);

export function useStudentData(): StudentData {
  return useRequiredContext(StudentDataContext, 'StudentDataContext');
}
