import { openDatabaseAsync } from 'expo-sqlite';

import type { AppDependencies } from '@/providers/dependencies';

export const openDeviceDatabase: AppDependencies['openDatabase'] = () =>
  openDatabaseAsync('pinard.db');
