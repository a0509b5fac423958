import { keyFrom } from '../place';
import { dateColumn } from './dates';
import { keyword, positionOf, skipFor, type Layout } from './layout';

const NO_BRAND = /^(independent|miscellaneous)/i;
const PLACEHOLDER_NAME = /^unknown$/i;

/** Geoscience Australia's Petrol Stations. */
export const PETROL_STATIONS: Layout = {
  title: "Geoscience Australia's petrol stations",
  required: ['stationname', 'lat', 'lon'],
  reader(rows) {
    const dates = dateColumn(rows, 'stationreviseddate', 'day first');

    return (row) => {
      const { lat, lon } = positionOf(row);
      return {
        source: 'ga',
        // `objectid` only counts the rows, so in the next edition it could stand for another station.
        key: keyFrom(keyword(row('stationaddress') || row('stationname')), { lat, lon }),
        lat,
        lon,
        services: [{ category: 'fuel' }],
        skip: skipFor(row('operationalstatus')),
        name: PLACEHOLDER_NAME.test(row('stationname')) ? undefined : row('stationname'),
        brand: NO_BRAND.test(row('stationowner')) ? undefined : row('stationowner'),
        // The newest date stands for the edition.
        date: dates.of(row) ?? dates.newest,
      };
    };
  },
};
