import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { ApiError } from '@/domain/api/errors';
import { fileTypeOf } from '@/domain/attachments';
import { limits } from '@/domain/limits';
import { Problem } from '../problems';
import type { NamedFile } from './attachments';
import { discardFile, lendAsFile, takeBytes } from './blobs';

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
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          // Otherwise iOS hands over RAW and 10-bit HEIC as they are, and they would be refused.
          preferredAssetRepresentationMode:
            UIImagePickerPreferredAssetRepresentationMode.Compatible,
        }),
      );
    case 'files':
      return (
        (
          await getDocumentAsync({
            type: ['application/pdf', 'image/*'],
            multiple: true,
            base64: false,
            // iOS has made a copy already, which a second one would leave behind.
            copyToCacheDirectory: Platform.OS !== 'ios',
          })
        ).assets ?? []
      );
  }
}

/** Encoding the pixels afresh turns a photo upright and leaves its location and other tags behind. */
async function recompress(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const image =
    Math.max(width, height) > LONGEST_SIDE
      ? await context
          .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
          .renderAsync()
      : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // Each holds a whole bitmap, and a dozen photos would use up the memory before it is collected.
  for (const holder of new Set([original, image, context])) holder.release();
  return takeBytes(saved.uri);
}

export async function prepareFile({ name, uri, size = 0 }: PickedFile): Promise<NamedFile> {
  if (size > LARGEST_ORIGINAL) {
    discardFile(uri);
    throw new ApiError('file_too_large');
  }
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
