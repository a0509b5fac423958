import { RELEASE_SETTINGS } from '@/adapters/build-settings';

import { launch } from './launch';

launch(RELEASE_SETTINGS);
