import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from '../support/disk';
import { phone } from '../support/phone';

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

/** A photo here is a JPEG signature followed by its size and tags as JSON. */
export const photoOf = (details) =>
  Uint8Array.of(...JPEG_START, ...Buffer.from(JSON.stringify(details)));
export const detailsOf = (bytes) => JSON.parse(Buffer.from(bytes.subarray(JPEG_START.length)));

function holdingBitmap(object) {
  phone.bitmaps++;
  return { ...object, release: () => void phone.bitmaps-- };
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(uri) {
    let wanted = {};
    return holdingBitmap({
      resize(size) {
        wanted = size;
        return this;
      },
      async renderAsync() {
        const { width, height } = detailsOf(readFile(uri));
        const scale = wanted.width / width || wanted.height / height || 1;
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        const saveAsync = async () => ({
          uri: writeFile(`/app/cache/ImageManipulator/${randomUUID()}.jpg`, photoOf(size)),
        });
        return holdingBitmap({ ...size, saveAsync });
      },
    });
  },
};
