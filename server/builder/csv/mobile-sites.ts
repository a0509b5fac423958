import { getNetworkName } from '../candidate';
import { hashOf } from '../place';
import { plainNumber, positionOf, type Layout } from './layout';

/** Newest first, by how each generation's band columns start. The bands differ from operator to operator. */
const GENERATIONS = { '5G': /^nr\d/, '4G': /^lte\d/, '3G': /^(umts|wcdma)\d/ };

/** The ACCC's Mobile Infrastructure Report. */
export const MOBILE_SITES: Layout = {
  title: "the ACCC's mobile sites",
  required: ['year', 'mno', 'rfnsaid', 'lat', 'lon'],
  reader(_rows, headings) {
    const generations = Object.entries(GENERATIONS).map(([name, start]) => ({
      name,
      bands: headings.filter((heading) => start.test(heading)),
    }));

    return (row) => {
      const { lat, lon } = positionOf(row);
      const operator = row('mno');
      if (!operator) throw new Error('the operator (MNO) is missing.');
      const year = plainNumber(row('year'));
      if (!/^20\d\d$/.test(year)) throw new Error(`the year "${row('year')}" isn't a year like 2024.`);

      const site = plainNumber(row('rfnsaid'));
      const best = generations.find(({ bands }) => bands.some((band) => /^(y|yes|true|1)$/i.test(row(band))));
      return {
        source: 'accc',
        key: site || hashOf(lat, lon),
        lat,
        lon,
        services: [{ category: 'tower', subtype: best?.name, operator }],
        name: site && `${getNetworkName(operator, { lat, lon })} site ${site}`,
        // The report gives each network as it stood on 31 January.
        date: `${year}-01-31`,
      };
    };
  },
};
