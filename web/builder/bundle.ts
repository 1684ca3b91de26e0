import { readFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { build, type Plugin } from 'esbuild';
import subsetFont from 'subset-font';
import { minify } from 'terser';

interface Bundle {
  path: string;
  text: string;
  /** Fonts, and whatever is loaded only when needed. */
  others: [path: string, contents: Uint8Array][];
}

/** The monospace face shows only hashes and codes, and a seventh of its size is enough for those. */
const trimMonospace: Plugin = {
  name: 'trim-monospace',
  setup(builder) {
    builder.onLoad({ filter: /jetbrains-mono.*\.woff2$/ }, async ({ path }) => ({
      loader: 'file',
      contents: await subsetFont(await readFile(path), ' -0123456789abcdefABCDEFGHIJKLMNOPQRSTUVWXYZ', {
        targetFormat: 'woff2',
        noLayoutClosure: true,
      }),
    }));
  },
};

/** Each entry is bundled alone, so that a page needs one script and never waits for a chain of them. */
export async function bundle(entry: string): Promise<Bundle> {
  const { outputFiles } = await build({
    absWorkingDir: join(import.meta.dirname, '..'),
    entryPoints: [`src/${entry}`],
    outdir: 'assets',
    publicPath: '/assets',
    entryNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    write: false,
    format: 'esm',
    charset: 'utf8',
    target: ['chrome108', 'firefox113', 'safari16.4'],
    loader: { '.woff2': 'file', '.woff': 'file', '.wasm': 'file' },
    plugins: [trimMonospace],
  });
  const main = outputFiles.find(({ path }) => basename(path).startsWith(`${parse(entry).name}-`));
  if (!main) throw new Error(`Nothing was built for ${entry}`);
  const served = (path: string): string => `assets/${basename(path)}`;
  return {
    path: served(main.path),
    // A second pass with Terser saves about 3% after gzip.
    text:
      (main.path.endsWith('.js') &&
        (await minify(main.text, { module: true, compress: { passes: 2 } })).code) ||
      main.text,
    others: outputFiles.filter((file) => file !== main).map(({ path, contents }) => [served(path), contents]),
  };
}
