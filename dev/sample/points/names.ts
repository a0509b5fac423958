import type { Category } from '@/constants/categories';
import { FEE_UNKNOWN } from '@/lib/points/record';

import { pick, type Random } from '../world/chance';

export type Country = 'AU' | 'NZ';

const list = (text: string): string[] => text.split(/,\s+/);

const WORDS: Record<Country, string[]> = {
  AU: list(`Saltbush, Mulga, Spinifex, Bluebush, Gidgee, Quandong, Brolga, Corella, Galah, Bilby, Dunnart, Goanna,
    Wedgetail, Ironstone, Gibber, Ochre, Red Gum, Ghost Gum, Stringybark, Drover's, Shearer's, Fencer's, Tinker's,
    Cameleer's, Bullocky's, Windlass, Quartpot, Tin Kettle, Broken Axle, Lost Boot, Nine Mile, Dry Billy, Lazy Emu`),
  NZ: list(`Kōwhai, Tōtara, Mānuka, Rātā, Nīkau, Mataī, Pōhutukawa, Tūī, Kererū, Pūkeko, Kākā, Takahē, Weka, Kea,
    Tussock, Flax, Schist, Greywacke, Musterer's, Whaler's, Gumdigger's, Ferryman's, Wet Sock, Nor'wester`),
};

const LANDFORMS = list('Creek, Gap, Flat, Bend, Springs, Ridge, Crossing, Bluff, Gorge, Plains, Hill, Gully');
const SAINTS = list("Brendan's, Ita's, Columba's, Hilda's, Piran's, Bede's");

/** In a pattern, @ is the locality, # a local word and + a saint. */
const KINDS: Record<Category, Record<string, string>> = {
  pub: {
    pub: 'Royal Hotel, The # Arms, # Tavern, The # Rest, # Inn, Old # Hotel',
    bar: '# Bar, The # Taproom',
  },
  brewery: { brewery: '# Brewing Shed, # Aleworks', microbrewery: '# Brewhouse' },
  fuel: { service_station: '@ Fuel Stop, # Fuel and Tyres, # Motors', unattended: '@ 24-Hour Diesel' },
  camp_free: {
    camp_site: '@ Bush Camp, # Reserve',
    rest_area: '@ Rest Area',
    [`camp_site_${FEE_UNKNOWN}`]: '@ Camping Area',
  },
  camp_paid: { caravan_site: '# Caravan Park, # Holiday Park', camp_site: '@ Station Stay, # Campground' },
  historic: {
    ruins: '@ Homestead Ruins, Old @ Siding',
    building: 'St + Church, Saint + Chapel, @ Telegraph Hut',
    memorial: "@ Pioneers' Cairn",
    mine: '# Diggings',
  },
  hotel: { motel: '# Motel, # Motor Lodge', hotel: 'The # Grand', guest_house: '# Guest House' },
  tower: { '4G': '@ Tower, @ Repeater', '5G': '@ Exchange' },
};

/** A made-up name for a spot in the bush. */
export function inventLocality(country: Country, random: Random): string {
  const word = pick(WORDS[country], random());
  const isMountain = random() < 0.18 && !word.endsWith("'s");
  return isMountain ? `${pick(['Mt', 'Mount'], random())} ${word}` : `${word} ${pick(LANDFORMS, random())}`;
}

export function inventName(
  category: Category,
  locality: string,
  country: Country,
  random: Random,
): { subtype: string; name: string } {
  const choices = Object.entries(KINDS[category]).flatMap(([subtype, patterns]) =>
    list(patterns).map((pattern) => ({ subtype, pattern })),
  );
  const { subtype, pattern } = pick(choices, random());
  const name = pattern
    .replace('#', pick(WORDS[country], random()))
    .replace('+', pick(SAINTS, random()))
    .replace('@', locality);
  return { subtype, name };
}
