import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { afterAll, beforeEach, expect, test } from 'vitest'

import { createBlankImage, getUrlPath, uploadImage } from '../support/media.ts'
import { startTestServer } from '../support/testServer.ts'
import { createUser } from '../support/users.ts'

const objects = new Map<string, Buffer>()
let isStoreDown = false

/** The three path-style S3 operations that the adapter uses. */
const objectStore = createServer(async (request, response) => {
  const path = request.url?.split('?')[0] ?? ''
  const body = Buffer.concat(await request.toArray())
  if (isStoreDown) return request.socket.destroy()
  if (request.method === 'PUT') objects.set(path, body)
  if (request.method === 'DELETE') objects.delete(path)
  if (request.method !== 'GET') return response.end()
  if (objects.has(path)) return response.end(objects.get(path))
  response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>')
}).listen(0, '127.0.0.1')
await once(objectStore, 'listening')

const server = await startTestServer({
  environment: {
    S3_ENDPOINT: `http://127.0.0.1:${(objectStore.address() as AddressInfo).port}`,
    S3_ACCESS_KEY_ID: 'test-key',
    S3_SECRET_ACCESS_KEY: 'test-secret',
    LOG_LEVEL: 'silent'
  }
})
const user = await createUser(server)
const image = await createBlankImage(40, 30).jpeg().toBuffer()

beforeEach(() => {
  objects.clear()
  isStoreDown = false
})
afterAll(() => {
  objectStore.close().closeAllConnections()
})

test('an upload is served from the object store', async () => {
  const { body } = await uploadImage(user, image).expect(200)
  const download = await server.api.get(getUrlPath(body.url)).expect(200)
  expect([...objects.values()]).toContainEqual(download.body)
})

test('an ID image goes only to the private bucket', async () => {
  await uploadImage(user, image, 'id_document').expect(200)
  expect([...objects.keys()]).toEqual([expect.stringMatching(/^\/pugad-private\//)])
})

test('a missing object is 404', async () => {
  expect((await server.api.get(`/media/${user.id}.jpg`)).status).toBe(404)
})

test('an outage is 503', async () => {
  isStoreDown = true
  expect((await uploadImage(user, image)).status).toBe(503)
})

test('uploads work again after an outage', async () => {
  isStoreDown = true
  await uploadImage(user, image)
  isStoreDown = false
  expect((await uploadImage(user, image)).status).toBe(200)
})
