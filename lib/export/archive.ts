import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Device } from '../device';
import { calendarFile } from './calendar';
import { journalFiles } from './journal';
import { openSource, type ExportWording } from './source';
import { tableFiles } from './tables';

/** Streams the whole practice as a ZIP archive. */
export async function writeArchive(
  device: Device,
  wording: ExportWording,
  write: (bytes: Uint8Array) => void,
  onProgress: (share: number) => void,
) {
  const source = await openSource(device, wording);
  const files = [...tableFiles(source), calendarFile(source), ...journalFiles(source)];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  for (const [index, { name, parts }] of files.entries()) {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    for await (const part of parts) file.push(strToU8(part));
    file.push(new Uint8Array(), true);
    onProgress((index + 1) / files.length);
  }
  zip.end();
}
