// Lets Expo load the TypeScript files below.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createNativeConfig } from '@/plugins/native-config';

import { withRequiredMapKeys } from './with-required-map-keys';

// The Google keys are in the repository's .env, and Expo looks only in this folder.
const envFile = join(__dirname, '../../.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

// An app of its own, so that sample points and tiles never mix with real ones.
export default withRequiredMapKeys(
  createNativeConfig({
    name: 'Outback Samples',
    slug: 'outback-travel-map-samples',
    id: 'com.outbacktravelmap.samples',
    root: '../..',
  }),
);
