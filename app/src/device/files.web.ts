import type { Files } from './files';

const downloads: string[] = [];

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async clear() {
    for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
  },
};
