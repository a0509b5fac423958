import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { at, node, north, overpass, stations, workshop } from './inputs';

function run(script, args, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    env: { ...process.env, POIS_FILE: '', HOST: '', PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (text) => (output[name] += text));
  return { child, output, done: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

test('a build accounts for every row, and is then served without a word about the client', async () => {
  const { out, write } = workshop();
  const inputs = write({
    'a.json': overpass(
      node(1, { amenity: 'pub;fuel', name: 'Mulga' }, north(0)),
      node(2, { amenity: 'pub', name: 'Royal', disused: 'yes' }),
    ),
    'b.csv': stations(`MULGA,BP,${at(50)}`),
  });
  const built = await run('server/build.ts', ['--explain', '--out', out, ...inputs]).done;
  expect(built).toMatchObject({ code: 0, stderr: expect.stringMatching(/Reading .*a\.json/) });
  for (const line of [
    /Skipped "Royal" \(.*a\.json, element 2\): closed/,
    /Merged "MULGA" \(.*b\.csv, row 2\) into "Mulga"/,
    /a\.json: 2 rows\s+1 {2}used, giving 2 records\s+1 {2}skipped: closed/,
    /Merged 1 duplicate\s+1 {2}fuel: the same name/,
    /Kept 2 points\s+1 {2}pub\s+0 {2}brewery\s+1 {2}fuel/,
    /Wrote version 1 .*: 2 added, 0 changed, 0 removed/,
  ]) {
    expect(built.stdout).toMatch(line);
  }

  const { child, output, done } = run('server/serve.ts', [], { POIS_FILE: out });
  let url;
  try {
    while (!(url = /http\S+/.exec(output.stdout)?.[0])) await once(child.stdout, 'data');
    expect(await (await fetch(url)).json()).toMatchObject({ version: 1, poiCount: 2 });
    expect((await fetch(`${url}/missing`, { method: 'HEAD' })).status).toBe(404);
  } finally {
    child.kill();
  }
  expect(await done).toMatchObject({
    code: 0,
    stdout: `Loaded version 1, with 2 points.\nServing ${url}\n`,
    stderr: expect.not.stringContaining('127.0.0.1'),
  });
});

test.each([
  [/^Usage: npm run data:build/, 'server/build.ts', [], {}],
  [/missing\.csv: there is no such file/, 'server/build.ts', ['--out', workshop().out, 'missing.csv'], {}],
  [/^Set POIS_FILE/, 'server/serve.ts', [], {}],
  [/^PORT is "eighty"/, 'server/serve.ts', [], { POIS_FILE: 'package.json', PORT: 'eighty' }],
  [/^Can't serve package\.json: it isn't a dataset/, 'server/serve.ts', [], { POIS_FILE: 'package.json' }],
])('fails with %s', async (message, script, args, env) => {
  expect(await run(script, args, env).done).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
