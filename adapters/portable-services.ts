import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';

import type { Services } from '@/lib/services';

import { sqliteDatabases } from './sqlite-databases';

/** The services that work in a browser just as on a phone. */
export const portableServices: Pick<Services, 'databases' | 'preferences' | 'newId'> = {
  databases: sqliteDatabases,
  preferences: AsyncStorage,
  newId: () => uuid.v4(),
};
