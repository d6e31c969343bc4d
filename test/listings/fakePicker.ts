import type { ImagePickerAsset, ImagePickerResult } from 'expo-image-picker'

export function createPickerResult(...uris: string[]): ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri }) as ImagePickerAsset) }
}
