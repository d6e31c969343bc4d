import sharp from 'sharp'
import type { Test } from 'supertest'

import type { TestUser } from './users.ts'

export function uploadImage(user: TestUser, bytes: Buffer, purpose = 'property'): Test {
  return user.api.post('/media').field('purpose', purpose).attach('file', bytes, 'photo.jpg')
}

export function createBlankImage(width: number, height: number): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
}

export function getUrlPath(url: string): string {
  return new URL(url).pathname
}
