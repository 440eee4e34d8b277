import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import manifest from '../package.json'

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: { index: 'src/index.ts', 'analysis-worker': 'src/analysis/analysis-worker.ts' },
  outdir: 'dist',
  bundle: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@smidge/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
})
