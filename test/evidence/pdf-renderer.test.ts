import { join } from 'node:path';
import { createPdfRenderer } from '@handfast/server/pdf/renderer';
import { expect, onTestFinished, test } from 'vitest';

function createRenderer(timeout?: number) {
  const worker = { path: join(import.meta.dirname, 'fixtures/stub-pdf-worker.js'), execArgv: [], timeout };
  const renderer = createPdfRenderer({ worker, keyPem: '', certificatePem: '' });
  onTestFinished(() => renderer.stop());
  return renderer;
}

/** `command` selects the stub worker's behaviour. */
function createJob(command: 'reply' | 'exit' | 'hang', textLength = 100) {
  return { command, versionJson: 'x'.repeat(textLength), content: { blocks: [] }, images: [] };
}

test('A job queued behind a crashing job is rendered by a new process', async () => {
  const renderer = createRenderer();
  const results = await Promise.allSettled([
    renderer.render(createJob('exit')),
    renderer.render(createJob('reply')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('A job that exceeds the timeout is rejected', async () => {
  await expect(createRenderer(50).render(createJob('hang'))).rejects.toThrow('took too long');
});

test('A large job runs in another process than a small job', async () => {
  const renderer = createRenderer();
  const largeJobPid = await renderer.render(createJob('reply', 50_000));
  const smallJobPid = await renderer.render(createJob('reply'));
  expect(smallJobPid).not.toEqual(largeJobPid);
});
