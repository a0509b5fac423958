import { routeVia, type Road } from './roads';

const ROUTES: [shield: string, towns: string][] = [
  ['A1', 'Cairns, Townsville, Mackay, Rockhampton, Brisbane, Coffs Harbour, Newcastle, Sydney'],
  ['A1', 'Sydney, Bega, Bairnsdale, Melbourne, Geelong, Mount Gambier, Adelaide, Port Pirie, Port Augusta'],
  ['A1', 'Port Augusta, Kimba, Ceduna, Eucla, Norseman, Esperance, Albany, Bunbury, Perth'],
  [
    '1',
    'Perth, Geraldton, Carnarvon, Karratha, Port Hedland, Broome, Halls Creek, Kununurra, Katherine, Darwin',
  ],
  ['A87', 'Port Augusta, Coober Pedy, Alice Springs, Tennant Creek, Katherine'],
  ['A2', 'Brisbane, Toowoomba, Roma, Longreach, Mount Isa, Tennant Creek'],
  ['A6', 'Townsville, Hughenden, Cloncurry'],
  ['A4', 'Rockhampton, Emerald, Barcaldine'],
  ['A4', 'Erldunda, Yulara'],
  ['A32', 'Adelaide, Peterborough, Broken Hill, Cobar, Dubbo, Sydney'],
  ['A71', 'Cobar, Bourke, Cunnamulla, Charleville'],
  ['A20', 'Adelaide, Mildura, Hay, Yass'],
  ['A39', 'Shepparton, Dubbo, Moree, Toowoomba'],
  ['A8', 'Adelaide, Horsham, Ballarat, Melbourne'],
  ['M31', 'Melbourne, Albury, Canberra, Sydney'],
  ['94', 'Perth, Kalgoorlie, Norseman'],
  ['95', 'Perth, Mount Magnet, Newman, Port Hedland'],
  ['B83', 'Port Augusta, Quorn, Hawker, Parachilna, Leigh Creek, Marree'],
  ['1', 'Hobart, Launceston, Burnie'],
  ['1', 'Kaitaia, Whangārei, Auckland, Hamilton, Taupō, Levin, Wellington'],
  ['2', 'Hamilton, Tauranga, Gisborne, Napier, Masterton, Wellington'],
  ['1', 'Blenheim, Kaikōura, Christchurch, Timaru, Dunedin, Invercargill'],
  ['6', 'Blenheim, Nelson, Greymouth, Haast, Wānaka, Queenstown, Invercargill'],
];

/** The route number of each road that is part of a highway. */
export const HIGHWAYS = new Map<Road, string>(
  ROUTES.flatMap(([shield, towns]) => routeVia(towns.split(', ')).map((road) => [road, shield] as const)),
);
