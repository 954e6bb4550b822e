import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { writeFile } from '../support/disk';
import { phone } from '../support/phone';

/** Uncopied, the address is that of the system's copy on iOS, and of her own file on Android. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const assets = phone.choice?.map(({ name, bytes, size = bytes.length }) => {
    let uri = writeFile(`/downloads/${name}`, bytes);
    if (Platform.OS === 'ios') uri = writeFile(`/app/tmp/Inbox/${name}`, bytes);
    if (copyToCacheDirectory) uri = writeFile(`/app/cache/DocumentPicker/${randomUUID()}`, bytes);
    return { name, size, uri };
  });
  return { canceled: !assets, assets: assets ?? null };
}
