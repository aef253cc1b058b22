import {MAX_UPLOAD_COUNT} from '@servitakt/domain';
import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import {shareAsync} from 'expo-sharing';
import moment from 'moment';
import type {FileAccess, FileSource, PickedFile} from './files';
import {nativeFileStore} from './nativeFileStore';

/** Keeps a type plate or an error dialog legible at about half a megabyte. */
const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.7;

/** Encoding it again also turns HEIC into JPEG and drops the location. */
async function downsizePhoto(
  {uri, width, height}: ImagePickerAsset,
  name: string,
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS)
    context.resize(
      width >= height
        ? {width: MAX_PHOTO_EDGE_PIXELS}
        : {height: MAX_PHOTO_EDGE_PIXELS},
    );
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return {
    uri: result.uri,
    name,
    contentType: 'image/jpeg',
    size: new File(result.uri).size,
  };
}

/** One at a time, because a decoded photo takes up to 200 MB of memory. */
async function downsizePhotos({
  assets,
}: ImagePickerResult): Promise<PickedFile[]> {
  const time = moment().format('YYYYMMDD-HHmmss');
  const photos: PickedFile[] = [];
  for (const [index, asset] of (assets ?? []).entries())
    photos.push(await downsizePhoto(asset, `IMG-${time}-${index + 1}.jpg`));
  return photos;
}

async function pickFiles(source: FileSource): Promise<PickedFile[]> {
  switch (source) {
    case 'camera':
      return downsizePhotos(await launchCameraAsync());
    // The system's photo picker needs no permission.
    case 'library':
      return downsizePhotos(
        await launchImageLibraryAsync({
          allowsMultipleSelection: true,
          selectionLimit: MAX_UPLOAD_COUNT,
        }),
      );
    case 'documents': {
      const {assets} = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({uri, name, mimeType}) => ({
        uri,
        name,
        contentType: mimeType,
        size: new File(uri).size,
      }));
    }
  }
}

export const nativeFileAccess: FileAccess = {
  files: nativeFileStore,
  pickFiles,
  shareFile: (uri, mimeType) => shareAsync(uri, {mimeType}),
};
