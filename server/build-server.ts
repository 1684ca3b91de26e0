import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** `outputDirectory` must be a direct child of server/, because main.js resolves its data paths relative to itself. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: {
      main: 'src/main.ts',
      'mail-worker': 'src/messages/mail-worker.ts',
      'pdf-worker': 'src/pdf/worker.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@handfast/')),
  });
}
