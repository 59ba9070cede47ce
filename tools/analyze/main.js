// JavaScript, because it replaces the TypeScript loader: esbuild bundles the command's several hundred modules in
// half the time that tsx takes to load them.
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

// Inside the project, so that packages resolve from it. Unique, so that simultaneous runs do not collide.
const bundleUrl = new URL(`../../.cache/analyze-${randomUUID()}.mjs`, import.meta.url);
await build({
  entryPoints: [fileURLToPath(new URL('command.ts', import.meta.url))],
  outfile: fileURLToPath(bundleUrl),
  bundle: true,
  platform: 'node',
  format: 'esm',
  // Piscina starts its threads from a file in its own package.
  external: ['piscina'],
  // Bundled CommonJS packages call require() for Node's modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
});
const { runAnalyzeCommand } = await import(bundleUrl).finally(() => rm(bundleUrl));

process.exitCode = await runAnalyzeCommand(process.argv.slice(2));
