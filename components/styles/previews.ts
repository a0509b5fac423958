import type { ImageSourcePropType } from 'react-native';

import type { MapStyleId } from '@/constants/map-styles';

/** Apart from the table of styles, which Node also loads and which so can't hold a bundled image. */
export const PREVIEWS: Record<MapStyleId, ImageSourcePropType> = {
  standard: require('@/assets/styles/standard.jpg'),
  satellite: require('@/assets/styles/satellite.jpg'),
  topo: require('@/assets/styles/topo.jpg'),
  cycle: require('@/assets/styles/cycle.jpg'),
  topo2: require('@/assets/styles/topo2.jpg'),
};
