import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { settle } from '../../support/clock';
import { datasetOf, poi } from '../../support/runtime';
import { NEW, OLD, syncingPhone } from './sync-support';

const UPDATE = datasetOf([NEW, poi('Ōmakau Hotel', 'pub', -30.2, 135)], 2);
const WHOLE = { 1: ['Old Hotel'], 2: ['New Hotel', 'Ōmakau Hotel'] };

/** Runs an update in which SQLite's call number `step` meets the fault. Null once the update has fewer calls. */
async function updateWithFault(step, fault) {
  const phone = await syncingPhone();
  let calls = 0;
  phone.dataset = UPDATE;
  phone.aroundSql = (call) => (phone.state().revision === 1 && calls++ === step ? fault() : call());
  void phone.app.points.updateNow();
  await settle();
  return calls > step ? phone : null;
}

test('Nearest never sees half a dataset', async () => {
  const phone = await syncingPhone();
  phone.dataset = UPDATE;
  const answers = [];
  phone.aroundSql = async (call, { source }) => {
    if (!source.includes('distanceM')) answers.push(phone.names());
    await settle();
    return call();
  };
  await phone.app.points.updateNow();

  expect(answers.length).toBeGreaterThan(10);
  expect(new Set((await Promise.all(answers)).map(String))).toEqual(
    new Set(Object.values(WHOLE).map(String)),
  );
});

test('a kill at any step of an update leaves one whole version', async () => {
  const versions = new Set();
  for (let step = 0, phone; (phone = await updateWithFault(step, () => new Promise(() => {}))); step++) {
    await phone.launch();
    const { version, etag } = phone.state().dataset;
    expect([etag, await phone.names()]).toEqual([`"${version}"`, WHOLE[version]]);
    versions.add(version);
  }
  expect(versions).toEqual(new Set([1, 2]));
});

test('a full disk at any step of an update leaves one whole version, and says so if it is the old', async () => {
  const outcomes = new Set();
  const full = () => Promise.reject(new Error('database or disk is full'));
  for (let step = 0, phone; (phone = await updateWithFault(step, full)); step++) {
    const { dataset, failure } = phone.state();
    expect(await phone.names()).toEqual(WHOLE[dataset.version]);
    outcomes.add(`${dataset.version}: ${failure}`);
  }
  expect(outcomes).toEqual(new Set(['1: The phone’s storage is full.', '2: null']));
});

test('every accented name is folded, however many there are', async () => {
  const pois = Array.from({ length: 450 }, (_, index) => poi(`Taupō ${index}!`, 'pub', -38, 176));
  const { app } = await syncingPhone({ pois });
  for (const index of [0, 199, 200, 449])
    expect(await app.points.queries.search(`taupo ${index}!`, OLD)).toMatchObject([pois[index]]);
});

describe('a corrupt file', () => {
  test.each([
    ['overwritten', (bytes) => bytes.fill(7)],
    ['cut short', (bytes) => bytes.subarray(0, 5000)],
    ['damaged past its first pages', (bytes) => bytes.fill(7, 2 * 4096)],
  ])('that is %s is rebuilt and synced again', async (_, damage) => {
    const phone = await syncingPhone();
    await phone.kill();
    const path = join(phone.folder, 'points.db');
    writeFileSync(path, damage(readFileSync(path)));
    await phone.launch();

    expect(phone.syncs().map(({ headers }) => headers['If-None-Match'])).toEqual([undefined, undefined]);
    expect(phone.state()).toMatchObject({ dataset: { version: 1 }, failure: null });
    expect(await phone.names()).toEqual(['Old Hotel']);
  });

  const malformed = () => Promise.reject(new Error('database disk image is malformed'));

  test('met at any step of an update ends with the new points', async () => {
    let step = 0;
    for (let phone; (phone = await updateWithFault(step, malformed)); step++)
      expect([phone.state().dataset.version, await phone.names()]).toEqual([2, WHOLE[2]]);
    expect(step).toBeGreaterThan(10);
  });

  test('found offline counts as no data until there is a connection', async () => {
    const phone = await syncingPhone();
    await phone.set({ connection: 'none' });
    phone.aroundSql = jest.fn((call) => call()).mockImplementationOnce(malformed);

    expect(await phone.names()).toEqual([]);
    expect(phone.state()).toMatchObject({ dataset: null, revision: 2 });
    await phone.set({ connection: 'cellular' });
    expect(await phone.names()).toEqual(['Old Hotel']);
  });

  test.each(['INSERT INTO pois', 'distanceM'])(
    'that returns at each "%s" doesn’t download without end',
    async (text) => {
      const phone = await syncingPhone();
      phone.dataset = UPDATE;
      phone.aroundSql = (call, { source }) =>
        source.includes(text) && phone.syncs().length < 20 ? malformed() : call();
      await phone.app.points.updateNow();
      await settle();
      expect(phone.syncs().length).toBeLessThanOrEqual(3);
      expect(phone.state()).toMatchObject({ dataset: null, progress: null });
    },
  );
});
