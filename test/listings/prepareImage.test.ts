import { ImageManipulator } from 'expo-image-manipulator'

import { prepareImage } from '@/lib/images/prepare'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}))

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'prepared.jpg' }))
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn()
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
  return { resize: context.resize, saveAsync }
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []]
])('a %i by %i image is resized with %j', async (width, height, expectedCalls) => {
  const { resize } = mockImage(width, height)

  await prepareImage('photo.jpg')

  expect(resize.mock.calls).toEqual(expectedCalls)
})

test('a small HEIC image is still saved as a compressed JPEG', async () => {
  const { saveAsync } = mockImage(800, 600)

  await prepareImage('photo.heic')

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
})
