import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildWeb } from './builder/build-web';

const outDir = join(import.meta.dirname, 'dist');
await rm(outDir, { recursive: true, force: true });
await buildWeb(outDir);
