import { dayAt } from '@/domain/time/zones';
import type { Device } from '../device';
import { writeArchive } from './archive';
import { chooseDestination } from './destination';
import type { ExportWording } from './source';

/** False if she chose no place for it. */
export async function saveExport(
  device: Device,
  wording: ExportWording,
  onProgress: (share: number) => void,
) {
  const destination = await chooseDestination(
    `kreslo-${dayAt(device.clock(), wording.timeZone)}.zip`,
  );
  if (!destination) return false;
  await writeArchive(device, wording, destination.write, onProgress);
  destination.finish();
  return true;
}
