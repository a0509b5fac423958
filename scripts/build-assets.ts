import { buildBrandAssets } from './assets/brand';
import { buildMarkerAssets } from './assets/markers';
import { buildSounds } from './assets/sounds';

buildBrandAssets();
buildMarkerAssets();
buildSounds();
