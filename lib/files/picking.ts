import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { ApiError } from '@/domain/api/errors';
import { fileTypeOf } from '@/domain/attachments';
import { limits } from '@/domain/limits';
import { Problem } from '../problems';
import type { NamedFile } from './attachments';
import { lendAsFile, takeBytes } from './blobs';

export type PickedFile = { name: string; uri: string; size?: number };
export const fileSources = ['camera', 'library', 'files'] as const;

const LONGEST_SIDE = 2560;
/** A photo may be over the limit before it is compressed, but not by so much that reading it hurts. */
const LARGEST_ORIGINAL = limits.attachmentBytes * 5;

const photosOf = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    size: fileSize,
  }));

export async function pickFiles(source: (typeof fileSources)[number]): Promise<PickedFile[]> {
  switch (source) {
    case 'camera':
      if (!(await requestCameraPermissionsAsync()).granted) throw new Problem('camera_denied');
      return photosOf(await launchCameraAsync({ mediaTypes: 'images' }));
    case 'library':
      return photosOf(
        await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }),
      );
    case 'files':
      return (
        (
          await getDocumentAsync({
            type: ['application/pdf', 'image/*'],
            multiple: true,
            base64: false,
          })
        ).assets ?? []
      );
  }
}

/** Encoding the pixels afresh turns a photo upright and leaves its location and other tags behind. */
async function recompress(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    image = await context
      .resize(image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
      .renderAsync();
  }
  return takeBytes((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
}

export async function prepareFile({ name, uri, size = 0 }: PickedFile): Promise<NamedFile> {
  if (size > LARGEST_ORIGINAL) throw new ApiError('file_too_large');
  const bytes = await takeBytes(uri);
  const { kind, mime } = fileTypeOf(bytes);
  if (kind === 'pdf') return { name, bytes };

  const original = lendAsFile(bytes, mime);
  try {
    return { name: `${name.replace(/\.\w{2,5}$/, '')}.jpg`, bytes: await recompress(original.uri) };
  } catch {
    throw new Problem('image_unreadable');
  } finally {
    original.release();
  }
}
