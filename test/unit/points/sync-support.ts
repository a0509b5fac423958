import { CATEGORY_IDS } from '@/constants/categories';

import { settle } from '../../support/clock';
import { poi, testPhone } from '../../support/runtime';

export const OLD = poi('Old Hotel', 'pub', -30, 135);
export const NEW = poi('New Hotel', 'pub', -30.1, 135);

/** A launched phone whose server holds `OLD`, with what the sync tests ask of it. */
export async function syncingPhone(options = {}) {
  const phone = testPhone({ pois: [OLD], ...options });
  await phone.launch();
  return Object.assign(phone, {
    state: () => phone.app.points.getState(),
    syncs: () => phone.requests.filter(({ url }) => url.endsWith('/pois')),
    async names() {
      const found = await phone.app.points.queries.nearest(OLD, CATEGORY_IDS, 5);
      return found.map(({ name }) => name);
    },
    async set(conditions) {
      phone.device.setState(conditions);
      await settle();
    },
    /** Makes the next reply one that arrives as the test feeds it. */
    trickle() {
      const usual = phone.routes['/pois'];
      let feed;
      const body = new ReadableStream({ start: (controller) => void (feed = controller) });
      phone.routes['/pois'] = () => {
        phone.routes['/pois'] = usual;
        return new Response(body);
      };
      return feed;
    },
  });
}
