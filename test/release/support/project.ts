import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '@/test/support/scratch';

export const REPOSITORY_ROOT = join(__dirname, '../../..');

/** Everything that a release needs. It excludes dev/, server/, scripts/ and test/. */
const RELEASE_PATHS = [
  'adapters',
  'app',
  'app.config.ts',
  'assets',
  'babel.config.js',
  'components',
  'constants',
  'hooks',
  'index.ts',
  'launch.ts',
  'lib',
  'metro.config.js',
  'package.json',
  'plugins',
  'stores',
  'tsconfig.json',
];

/** Copies `RELEASE_PATHS` to a temporary directory, links node_modules into it, and returns its path. */
export function copyReleaseProject() {
  const projectDirectory = scratchFolder();
  for (const path of RELEASE_PATHS) {
    cpSync(join(REPOSITORY_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  return projectDirectory;
}
