import { campService, type Service, type SkipReason } from '../place';

export type Tags = Partial<Record<string, string>>;

const PUBS = ['pub', 'bar', 'biergarten'];
const CAMPS = ['camp_site', 'caravan_site'];
const HOTELS = ['hotel', 'motel'];
const FREE_FEES = ['no', 'free', '0', 'donation'];
const FUELS = ['fuel', 'fuel:diesel', 'fuel:octane_91'];
const BUSINESS_KEYS = ['amenity', 'tourism', 'craft'];
const ENDED = ['disused', 'abandoned', 'closed', 'demolished', 'razed', 'removed', 'destroyed'];
/** Ruins are there to see although nobody uses them. */
const STILL_STANDING = ['disused', 'abandoned'];

/** A tag can hold several values, as in `tourism=motel;camp_site`. */
const valuesOf = (tag: string | undefined): string[] =>
  tag
    ? tag
        .trim()
        .toLowerCase()
        .split(/\s*;\s*/)
    : [];

const oneOf = (tag: string | undefined, wanted: string[]): string | undefined =>
  valuesOf(tag).find((value) => wanted.includes(value));

const isSet = (tag: string | undefined): boolean => valuesOf(tag).some((value) => value !== 'no');

function isFree(tags: Tags): boolean | undefined {
  if (tags['fee:conditional']) return false;
  const fees = valuesOf(tags.fee ?? tags.charge).filter((fee) => fee !== 'unknown');
  return fees.length > 0 ? fees.every((fee) => FREE_FEES.includes(fee)) : undefined;
}

function businessesOf(tags: Tags): Service[] {
  const camp = oneOf(tags.tourism, CAMPS);
  const hotel = oneOf(tags.tourism, HOTELS);
  const station = oneOf(tags.amenity, ['fuel']);
  // A roadhouse is often mapped as one thing, with the rest as `bar=yes` or `fuel:diesel=yes`.
  const pub =
    oneOf(tags.amenity, PUBS) ?? ((camp ?? hotel ?? station) && PUBS.find((key) => tags[key] === 'yes'));
  const fuel = station ?? ((camp ?? hotel ?? pub) && FUELS.some((key) => tags[key] === 'yes'));
  const brews = oneOf(tags.craft, ['brewery']) ?? isSet(tags.microbrewery);

  const services: Service[] = [];
  // Nearest pub and the alert cover breweries, so a second record would announce a brewpub twice.
  if (brews) services.push({ category: 'brewery', subtype: pub && 'brewpub' });
  else if (pub) services.push({ category: 'pub', subtype: pub });
  if (fuel) services.push({ category: 'fuel' });
  if (camp) services.push(campService(camp, isFree(tags)));
  if (hotel) services.push({ category: 'hotel', subtype: hotel });
  return services;
}

function towersOf(tags: Tags): Service[] {
  if (!isSet(tags['communication:mobile_phone'])) return [];
  const operators = tags.operator?.match(/[^\s;,/&][^;,/&]*/g) ?? [undefined];
  return operators.map((operator) => ({ category: 'tower', operator }));
}

function relicOf(tags: Tags): Service | undefined {
  if (!isSet(tags.historic)) return undefined;
  const subtype = valuesOf(tags.historic).find((kind) => kind !== 'yes' && /^\w{1,40}$/.test(kind));
  return { category: 'historic', subtype };
}

/** `disused:amenity=cafe` beside `amenity=fuel` tells of a former use, and ends nothing. */
function hasEnded(tags: Tags, stage: string): boolean {
  return (
    isSet(tags[stage]) ||
    BUSINESS_KEYS.some((key) => tags[key] && ['yes', tags[key]].includes(tags[`${stage}:${key}`] ?? ''))
  );
}

function wasBusiness(tags: Tags, stage: string): boolean {
  return (
    businessesOf(Object.fromEntries(BUSINESS_KEYS.map((key) => [key, tags[`${stage}:${key}`]]))).length > 0
  );
}

/** What an object offers, and why it is to be left out if it is. Null for an unrelated object. */
export function classify(tags: Tags): { services: Service[]; skip?: SkipReason } | null {
  const relic = relicOf(tags);
  const services = [...businessesOf(tags), ...towersOf(tags)];
  if (relic) services.push(relic);
  else if (oneOf(tags.tourism, ['museum'])) services.push({ category: 'historic', subtype: 'museum' });

  if (services.length === 0) {
    return ENDED.some((stage) => wasBusiness(tags, stage)) ? { services, skip: 'closed' } : null;
  }
  if (oneOf(tags.access, ['private', 'no'])) return { services, skip: 'private' };
  if (/^(closed|off)$/i.test(tags.opening_hours ?? '')) return { services, skip: 'closed' };

  const stages = ENDED.filter((stage) => hasEnded(tags, stage));
  if (stages.length === 0) return { services };
  if (relic && stages.every((stage) => STILL_STANDING.includes(stage))) return { services: [relic] };
  return { services, skip: 'closed' };
}
