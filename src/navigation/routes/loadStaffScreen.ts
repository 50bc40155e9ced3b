import { loadScreen } from '../loadScreen';

type StaffScreens = typeof import('./staffScreens');

export function loadStaffScreen<Name extends keyof StaffScreens>(name: Name): StaffScreens[Name] {
  return loadScreen(() => import('./staffScreens'), name);
}
