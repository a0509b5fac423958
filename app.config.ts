// Lets Expo load the TypeScript files below.
import 'tsx/cjs';

import { createNativeConfig } from './plugins/native-config';
import { checkReleaseSettings } from './plugins/release-settings';

checkReleaseSettings(process.env);

export default createNativeConfig({
  name: 'Outback Travel Map',
  slug: 'outback-travel-map',
  id: 'com.outbacktravelmap.app',
});
