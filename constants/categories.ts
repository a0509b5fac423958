const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** The eight kinds of point, in the order of their chips. */
export const CATEGORIES = {
  pub: { tag: 'PUB', label: 'Pub', icon: 'glass-mug-variant', fill: '#FFE81F', ink: BLACK },
  brewery: { tag: 'BRW', label: 'Brewery', icon: 'hops', fill: '#7A3E12', ink: WHITE },
  fuel: { tag: 'FUL', label: 'Fuel', icon: 'gas-station', fill: '#00C7FF', ink: BLACK },
  camp_free: { tag: 'CMF', label: 'Free camp', icon: 'tent', fill: '#7CF7C4', ink: BLACK },
  camp_paid: { tag: 'CMP', label: 'Paid camp', icon: 'caravan', fill: '#00727A', ink: WHITE },
  historic: { tag: 'HIS', label: 'Historic place', icon: 'bank', fill: '#7B2FF0', ink: WHITE },
  hotel: { tag: 'HTL', label: 'Hotel or motel', icon: 'bed', fill: '#FF70C8', ink: BLACK },
  tower: { tag: 'TWR', label: 'Mobile tower', icon: 'radio-tower', fill: '#C9CED6', ink: BLACK },
} as const;

export type Category = keyof typeof CATEGORIES;

export const CATEGORY_IDS = Object.keys(CATEGORIES) as Category[];

export const MAX_SHOWN_CATEGORIES = 4;

/** What each Nearest button looks for. Pub alerts use the pub group too. */
export const NEAREST_GROUPS = {
  fuel: ['fuel'],
  pub: ['pub', 'brewery'],
  camp: ['camp_free', 'camp_paid'],
} as const satisfies Record<string, readonly Category[]>;

export type NearestGroup = keyof typeof NEAREST_GROUPS;

/** Networks whose towers have their own colour. `spelling` matches the names that sources use. */
export const OPERATORS = {
  telstra: { name: 'Telstra', spelling: /telstra/i, fill: '#1B2A8C', ink: WHITE },
  optus: { name: 'Optus', spelling: /optus/i, fill: '#9494FF', ink: BLACK },
  one_nz: { name: 'One NZ', spelling: /\b(one|vodafone)\W*(nz|new zealand)/i, fill: '#550033', ink: WHITE },
  vodafone: { name: 'Vodafone/TPG', spelling: /vodafone|\btpg\b/i, fill: '#B0108E', ink: WHITE },
  spark: { name: 'Spark', spelling: /\bspark\b/i, fill: '#DD00FF', ink: BLACK },
  two_degrees: { name: '2degrees', spelling: /\b(2|two)\W*degrees/i, fill: '#AA7788', ink: BLACK },
} as const;

export type Operator = keyof typeof OPERATORS;

/** The kinds of point that travellers add themselves. */
export const CUSTOM_KINDS = {
  lookout: { tag: 'LKT', label: 'Lookout', icon: 'binoculars' },
  campspot: { tag: 'SPT', label: 'Campspot', icon: 'campfire' },
  wildlife: { tag: 'WLD', label: 'Wildlife', icon: 'kangaroo' },
  other: { tag: 'PIN', label: 'Other', icon: 'map-marker' },
} as const;

export type CustomKind = keyof typeof CUSTOM_KINDS;
