import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include, more) => ({
  extends: true,
  test: { name, include: [include], ...more },
});
const COMPILED = { globalSetup: 'server/test/support/compileServer.ts' };

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  // The app imports its migrations as text, which Babel arranges in its own builds.
  plugins: [
    {
      name: 'sql-as-text',
      transform: (source, path) =>
        path.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      project('domain', 'domain/test/**/*.test.ts'),
      project('server', 'server/test/**/*.test.ts', COMPILED),
      project('hosting', 'server/test/hosting/*.check.ts', COMPILED),
      project('device', 'client/test/device/**/*.test.ts'),
      project('builds', 'client/test/builds/*.test.ts'),
    ],
  },
});
