import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'

import type { Files } from '../DeviceServices'

const RETAINED_FILE_URI = /^file:.*\/retained\/([^/]+)$/
// What the picker, image and PDF libraries write to the cache: ID photos and leases among it.
const LIBRARY_CACHE_ENTRY = /^(ImagePicker|ImageManipulator|DocumentPicker)$|\.pdf$/

function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name)
  directory.create({ idempotent: true })
  return directory
}

const getRetainedDirectory = (): Directory => ensureDirectory(Paths.document, 'retained')
const getDownloadDirectory = (): Directory => ensureDirectory(Paths.cache, 'downloads')

/** iOS gives the document directory a new path at each app update, and drafts store full URIs. */
function relocateRetained(uri: string): string {
  const name = RETAINED_FILE_URI.exec(uri)?.[1]
  return name ? new File(Paths.document, 'retained', name).uri : uri
}

export const nativeFiles: Files = {
  async saveImage(base64Png, name) {
    const isWriteOnly = true
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return false
    const file = new File(getDownloadDirectory(), name)
    file.write(base64Png, { encoding: 'base64' })
    await Asset.create(file.uri)
    return true
  },
  async saveRemoteFile({ url, headers, name }) {
    const destination = new File(getDownloadDirectory(), name)
    await File.downloadFileAsync(url, destination, { headers, idempotent: true })
    await shareAsync(destination.uri)
  },
  async retain(uri) {
    const source = new File(uri)
    const copy = new File(getRetainedDirectory(), `${randomUUID()}${source.extension}`)
    await source.copy(copy)
    return copy.uri
  },
  relocateRetained,
  async deleteRetained(uri) {
    const file = new File(relocateRetained(uri))
    if (file.exists) file.delete()
  },
  async deleteAll() {
    getRetainedDirectory().delete()
    getDownloadDirectory().delete()
    for (const entry of Paths.cache.list()) {
      if (LIBRARY_CACHE_ENTRY.test(entry.name)) entry.delete()
    }
  },
  // React Native's FormData streams a file that is described by this shape.
  toFormPart: async ({ uri, name, mimeType }) =>
    ({ uri: relocateRetained(uri), name, type: mimeType }) as unknown as Blob
}
