import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'

import { nativeFiles } from '@/lib/device/native/files'

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn()
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

afterEach(jest.clearAllMocks)

async function retainPhoto() {
  const source = new File(Paths.cache, 'photo.jpg')
  source.write('pixels')
  return new File(await nativeFiles.retain(source.uri))
}

test('an image is not saved without permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await nativeFiles.saveImage('aGk=', 'qr.png')).toBe(false)
  expect(Asset.create).not.toHaveBeenCalled()
})

test('a saved image goes to the photo library', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true })

  await nativeFiles.saveImage('aGk=', 'qr.png')

  expect(await new File(Asset.create.mock.lastCall[0]).text()).toBe('hi')
})

test('a remote file is downloaded with its headers, then shared', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue()
  const headers = { Authorization: 'Bearer t' }

  await nativeFiles.saveRemoteFile({ url: 'https://pugad.test/a', headers, name: 'bills.csv' })

  expect(download.mock.lastCall[2]).toMatchObject({ headers })
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/bills\.csv$/))
})

test('a retained file is a copy in the document directory', async () => {
  const copy = await retainPhoto()

  expect(copy.uri).toContain(new Directory(Paths.document).uri)
  expect(await copy.text()).toBe('pixels')
})

test('deleteAll removes retained files', async () => {
  const copy = await retainPhoto()

  await nativeFiles.deleteAll()

  expect(copy.exists).toBe(false)
})

test('deleteAll removes the copies that the picker and the PDF view cached', async () => {
  new Directory(Paths.cache, 'ImagePicker').create()
  const copies = [
    new File(Paths.cache, 'ImagePicker', 'id.jpg'),
    new File(Paths.cache, 'lease.pdf')
  ]
  for (const copy of copies) copy.write('private')

  await nativeFiles.deleteAll()

  expect(copies.map(({ exists }) => exists)).toEqual([false, false])
})

test('a retained file is uploaded from its new path after an app update', async () => {
  const copy = await retainPhoto()
  const uri = `file:///previous-container/Documents/retained/${copy.name}`

  const part = await nativeFiles.toFormPart({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' })

  expect(part).toEqual({ uri: copy.uri, name: 'photo.jpg', type: 'image/jpeg' })
})

test('a web address is not relocated', () => {
  const url = 'https://pugad.test/retained/photo.jpg'

  expect(nativeFiles.relocateRetained(url)).toBe(url)
})
