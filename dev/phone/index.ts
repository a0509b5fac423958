import { sampleTileSources } from '@/dev/stand-ins/tile-sources';
import { launch } from '@/launch';

const services = process.env.EXPO_PUBLIC_STAND_INS_URL;
if (!services)
  throw new Error('Serve this build with `npm run dev:phone`, which starts its stand-in services.');

launch({
  pointsUrl: `${services}/pois`,
  probeUrl: `${services}/dns-query`,
  tileSources: sampleTileSources(services, true),
  weatherUrl: `${services}/weather`,
  reviewsUrl: `${services}/reviews`,
});
