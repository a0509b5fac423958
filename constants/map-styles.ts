export const MAP_STYLE_IDS = ['standard', 'satellite', 'topo', 'cycle', 'topo2'] as const;

export type MapStyleId = (typeof MAP_STYLE_IDS)[number];
