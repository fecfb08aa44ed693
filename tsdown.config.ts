import { defineConfig } from 'tsdown';

const shared = {
  outDir: 'dist/programs',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: false },
} as const;

export default defineConfig([
  { ...shared, entry: { cli: 'backend/src/cli/main.ts' } },
  { ...shared, entry: { upload: 'frontend/node/upload.ts' } },
]);
