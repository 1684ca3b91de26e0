import type { Signer } from '@libpdf/core';
import type { WorkerReply, WorkerRequest } from './content';
import { createSigner, sealPdf } from './seal-pdf';
import { typeset } from './typeset';

// The entry of the child process. It gets one request at a time, and ends when its parent does.

let signer: Signer | undefined;

async function handleRequest({ job, ...key }: WorkerRequest): Promise<WorkerReply> {
  try {
    signer ??= createSigner(key);
    return { pdf: await sealPdf(await typeset(job), signer, job.madeAt) };
  } catch (error) {
    // Typst quotes the text that it could not set, which must stay out of the log.
    return { failure: String(error).replace(/["`][^]*/, '') };
  }
}

process.on('message', async (request: WorkerRequest) => process.send?.(await handleRequest(request)));
