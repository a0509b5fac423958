import { POI_FIELDS } from '@/lib/points/record';
import { readDataset } from '@/server/dataset/schema';
import { createEndpoint } from '@/server/endpoint/endpoint';
import { datasetOf, poi, testPhone } from '@/test/support/runtime';

import { at, list, node, overpass, sites, workshop } from './inputs';

let phone;
beforeEach(() => {
  phone = testPhone();
});
afterEach(() => phone.kill());

test('the app takes a build from the server, then gets a 304, then takes the next build', async () => {
  const { build, out } = workshop();
  const files = {
    'a.json': overpass(node(1, { amenity: 'fuel;pub', tourism: 'motel;camp_site', name: 'Mulga Roadhouse' })),
    'b.csv': list(`Ōmakau Mill,brewery; historic; camp_free,${at(0)}`),
  };
  const { attribution } = await build({ ...files, 'c.csv': sites(`2024,Optus,1,${at(0)}`) });

  let onLog = () => {};
  const endpoint = await createEndpoint(out, () => onLog());
  const origin = await endpoint.listen({ host: '127.0.0.1', port: 0 });
  const statuses = [];
  phone.routes['/pois'] = async (_url, init) => {
    const response = await fetch(`${origin}/pois`, init);
    statuses.push(response.status);
    return response;
  };

  try {
    const { points } = await phone.launch({ headless: true });
    await points.updateNow();
    await points.updateNow();
    expect(statuses).toEqual([200, 304]);
    expect(points.getState()).toMatchObject({
      failure: null,
      revision: 1,
      dataset: { version: 1, poiCount: 8, attribution },
    });

    await Promise.all([new Promise((resolve) => (onLog = resolve)), build(files)]);
    await points.updateNow();
    expect(points.getState()).toMatchObject({ failure: null, dataset: { version: 2, poiCount: 7 } });
  } finally {
    await endpoint.close();
  }
});

test('the server and the app accept and refuse the same records', async () => {
  const { write } = workshop();
  const { points } = await phone.launch({ headless: true });
  const odd = [
    undefined,
    null,
    '',
    5,
    -90,
    180.5,
    true,
    [],
    '-30',
    '\0',
    '2024-02-29T10:00Z',
    '2023-02-29',
    '2024-5-1',
  ];
  const disagreements = [];

  for (const [field, { maxLength = 1 }] of Object.entries(POI_FIELDS)) {
    for (const value of [...odd, '🍺'.repeat(maxLength), 'x'.repeat(maxLength + 1)]) {
      const body = JSON.stringify(datasetOf([poi('Mulga Hotel', 'pub', -30, 135, { [field]: value })]));
      phone.routes['/pois'] = () => new Response(body);
      await points.updateNow();
      const [server] = await Promise.allSettled(write({ 'a.json': body }).map(readDataset));
      if ((server.status === 'rejected') !== Boolean(points.getState().failure))
        disagreements.push([field, value]);
    }
  }
  expect(disagreements).toEqual([]);
});
