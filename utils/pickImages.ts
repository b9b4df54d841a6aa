import { IMAGE_SIDE } from '@goodround/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

/** The system's picker needs no permission: it hands over only what is picked. */
export async function pickImages(selectionLimit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}

/** Any picture that the device can read, HEIC included, as a JPEG small enough to upload quickly. */
export async function toUploadForm({ uri, width, height }: ImagePickerAsset): Promise<FormData> {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > IMAGE_SIDE)
    image.resize(width > height ? { width: IMAGE_SIDE } : { height: IMAGE_SIDE });
  const jpeg = await (await image.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  const form = new FormData();
  // React Native's FormData takes a description of a file, where a browser's takes its bytes.
  const file =
    Platform.OS === 'web'
      ? await (await fetch(jpeg.uri)).blob()
      : ({ uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  form.append('file', file);
  return form;
}
