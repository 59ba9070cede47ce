import { defineConfig } from 'tsdown';

const WORKSPACE_PACKAGE_PATTERN = /^@formcoach\//;
const THIRD_PARTY_PACKAGE_PATTERN = /^(?!@formcoach\/)[@a-z]/;

// Workspace packages are TypeScript source, so they are bundled. Third-party packages, the migrations and
// the inference thread's script load from the installed tree at run time.
export default defineConfig({
  entry: { api: 'src/api-main.ts', worker: 'src/worker-main.ts' },
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  dts: false,
  deps: { alwaysBundle: [WORKSPACE_PACKAGE_PATTERN], neverBundle: [THIRD_PARTY_PACKAGE_PATTERN] },
});
