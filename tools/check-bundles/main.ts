import { exportApp } from '../support/web-export';
import { readBundleSources } from './exported-sources';

const PLATFORMS = ['ios', 'android', 'web'];
// Hermes ships no compiler for Linux on Arm, and source maps do not depend on it.
const EXPORT_ARGS = ['--platform', 'all', '--source-maps', '--no-bytecode'];

const productionDirectory = await exportApp('apps/mobile', 'bundles', EXPORT_ARGS);
// The control: if dev sources were not found here either, the check could not detect them.
const devDirectory = await exportApp('dev/app', 'bundles', EXPORT_ARGS);

for (const platform of PLATFORMS) {
  const production = await readBundleSources(productionDirectory, platform);
  const dev = await readBundleSources(devDirectory, platform);
  const hasPassed = production.devSources.length === 0 && dev.devSources.length > 0;

  console.log(
    `${hasPassed ? 'PASS' : 'FAIL'} ${platform}: ${production.devSources.length} of ${production.sourceCount} ` +
      `production sources are from dev/ (control: ${dev.devSources.length} in the dev app)`,
  );
  production.devSources.forEach((source) => console.log(`  ${source}`));
  if (!hasPassed) process.exitCode = 1;
}
