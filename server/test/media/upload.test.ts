import { createCipheriv } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { createBlankImage, getUrlPath, uploadImage } from '../support/media.ts'
import { SAMPLE_PHOTO_PATH } from '../support/properties.ts'
import { startTestServer } from '../support/testServer.ts'
import { createLandlord, createModerator } from '../support/users.ts'

const server = await startTestServer()
const landlord = await createLandlord(server)
const photo = await readFile(SAMPLE_PHOTO_PATH)

async function uploadAndDownload(bytes: Buffer, extension = '.jpg'): Promise<Buffer> {
  const { body } = await uploadImage(landlord, bytes).expect(200)
  return (await server.api.get(getUrlPath(body.url).replace('.jpg', extension)).expect(200)).body
}

describe('a stored image', () => {
  test('is at most 1600 px on its longer side', async () => {
    const stored = await uploadAndDownload(await createBlankImage(2000, 4000).png().toBuffer())
    expect(await sharp(stored).metadata()).toMatchObject({
      format: 'jpeg',
      width: 800,
      height: 1600
    })
  })

  test('is not enlarged', async () => {
    const stored = await uploadAndDownload(await createBlankImage(300, 200).webp().toBuffer())
    expect(await sharp(stored).metadata()).toMatchObject({ width: 300, height: 200 })
  })

  test('is rotated as its EXIF orientation says', async () => {
    const sideways = createBlankImage(300, 200).withMetadata({ orientation: 6 }).jpeg()
    const stored = await uploadAndDownload(await sideways.toBuffer())
    expect(await sharp(stored).metadata()).toMatchObject({ width: 200, height: 300 })
  })

  test('loses its GPS metadata', async () => {
    const tagged = createBlankImage(300, 200).withExif({ IFD3: { GPSLatitude: '14/1 36/1 0/1' } })
    const stored = await uploadAndDownload(await tagged.jpeg().toBuffer())
    expect((await sharp(stored).metadata()).exif).toBeUndefined()
  })

  test('has a card version of at most 50 KB', async () => {
    expect((await uploadAndDownload(photo, '.card.webp')).length).toBeLessThanOrEqual(50_000)
  })

  test('has a card version of at most 50 KB even when it is incompressible', async () => {
    const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16))
    const noise = cipher.update(Buffer.alloc(800 * 800 * 3))
    const image = sharp(noise, { raw: { width: 800, height: 800, channels: 3 } }).png()
    const card = await uploadAndDownload(await image.toBuffer(), '.card.webp')
    expect(card.length).toBeLessThanOrEqual(50_000)
  })
})

describe('an upload is refused', () => {
  test.each([
    ['text', Buffer.from('not an image')],
    ['empty', Buffer.alloc(0)],
    ['a truncated JPEG', photo.subarray(0, 20_000)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')]
  ])('with 400 when it is %s', async (_, bytes) => {
    const { body } = await uploadImage(landlord, bytes).expect(400)
    expect(body.code).toBe('invalid_image')
  })

  test('with 413 past 10 MB', async () => {
    const { body } = await uploadImage(landlord, Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413)
    expect(body.code).toBe('image_too_large')
  })

  test('with 413 when its declared length is far past 10 MB', async () => {
    const { body } = await uploadImage(landlord, Buffer.alloc(12 * 1024 * 1024)).expect(413)
    expect(body.code).toBe('image_too_large')
  })

  test('with 413 past 50 megapixels', async () => {
    const image = await createBlankImage(8000, 6300).jpeg().toBuffer()
    expect((await uploadImage(landlord, image).expect(413)).body.code).toBe('image_too_large')
  })

  test('with an unknown purpose', async () => {
    const { body } = await uploadImage(landlord, photo, 'banner').expect(400)
    expect(body.fieldErrors).toHaveProperty('purpose')
  })

  test('without a file', async () => {
    const { body } = await landlord.api.post('/media', { purpose: 'property' }).expect(400)
    expect(body.fieldErrors).toHaveProperty('file')
  })

  test('with a malformed multipart body', async () => {
    const request = landlord.api.post('/media').type('multipart/form-data; boundary=x')
    expect((await request.send('--x\r\nbroken').expect(400)).body.code).toBe('malformed_request')
  })

  test('without a session', async () => {
    expect((await server.api.post('/media').attach('file', Buffer.from('x'), 'a.jpg')).status).toBe(
      401
    )
  })
})

describe('an ID image', async () => {
  const path = getUrlPath((await uploadImage(landlord, photo, 'id_document')).body.url)

  test('is readable by a moderator and never cached', async () => {
    const { headers } = await (await createModerator(server)).api.get(path).expect(200)
    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' })
  })

  test('is not readable by its uploader', async () => {
    expect((await landlord.api.get(path)).status).toBe(403)
  })

  test('has no public URL', async () => {
    expect((await server.api.get(`/media/${path.split('/').at(-1)}.jpg`)).status).toBe(404)
  })
})
