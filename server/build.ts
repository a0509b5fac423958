import { parseArgs } from 'node:util';

import { buildDataset } from './builder/build-dataset';
import { formatSummary } from './builder/summary';
import { runCommand } from './run-command';

const USAGE = `Usage: npm run data:build -- --out FILE [--explain] INPUT…

  --out FILE  The dataset to write. If it exists, its ids and version carry over.
  --explain   List each place that is merged or skipped.
  INPUT       OpenStreetMap (.json, .geojson, .geojsonseq) or a table (.csv). See docs/data.md.`;

runCommand(async () => {
  const { values, positionals: inputs } = parseArgs({
    options: { out: { type: 'string' }, explain: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (!values.out || inputs.length === 0) throw new Error(USAGE);

  const explain = values.explain ? console.log : undefined;
  console.log(formatSummary(await buildDataset(inputs, values.out, { progress: console.error, explain })));
});
