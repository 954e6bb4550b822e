import type { Destination } from './destination';

const DOWNLOAD_STARTS_WITHIN = 60_000;

export async function chooseDestination(name: string): Promise<Destination> {
  // The browser keeps blobs outside the page's memory, and on disk when they grow.
  const parts: Blob[] = [];
  return {
    write: (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    finish() {
      const href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN);
    },
  };
}
