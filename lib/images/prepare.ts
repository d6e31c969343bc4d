import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { MAX_IMAGE_SIDE_PX } from '@/server/src/rules/media'

const JPEG_QUALITY = 0.8

/** Returns the URI of a temporary JPEG of at most 1600 px. Re-encoding also drops EXIF data. */
export async function prepareImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // The picker's own dimensions can be 0, or ignore the orientation.
  const original = await context.renderAsync()
  const { width, height } = original
  const longerSide = width >= height ? 'width' : 'height'
  const image =
    original[longerSide] > MAX_IMAGE_SIDE_PX
      ? await context.resize({ [longerSide]: MAX_IMAGE_SIDE_PX }).renderAsync()
      : original
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    // Twenty decoded photos would exhaust a phone's memory before the garbage collector ran.
    for (const nativeObject of new Set([context, original, image])) nativeObject.release()
  }
}
