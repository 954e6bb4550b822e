import { randomUUID } from 'node:crypto';
import { writeFile } from '../support/disk';
import { phone } from '../support/phone';

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' };
export const requestCameraPermissionsAsync = async () => ({ granted: phone.allows.camera });

export async function launchImageLibraryAsync() {
  const assets = phone.choice?.map(({ name = null, bytes, size = bytes.length }) => ({
    uri: writeFile(`/app/cache/ImagePicker/${randomUUID()}.jpg`, bytes),
    fileName: name,
    fileSize: size,
  }));
  return { canceled: !assets, assets: assets ?? null };
}

export async function launchCameraAsync() {
  if (!phone.allows.camera) throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}
