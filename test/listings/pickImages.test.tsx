import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker'

import { Button } from '@/components/common/Button'
import { usePickImages } from '@/hooks/media/usePickImages'

import { renderScreen } from '../support/renderScreen'
import { createPickerResult } from './fakePicker'
import { press } from './interactions'

jest.mock('expo-image-picker')
jest.mock('@/lib/images/prepare', () => ({ prepareImage: async (uri: string) => uri }))

async function renderPicker(requestKey: string) {
  const onPick = jest.fn()
  function PickerScreen() {
    return <Button label="Camera" onPress={usePickImages({ requestKey, onPick }).openCamera} />
  }
  await renderScreen(PickerScreen)
  return onPick
}

describe('after Android ends the app while the camera is open', () => {
  beforeEach(async () => {
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}))
    jest.mocked(getPendingResultAsync).mockResolvedValue(createPickerResult('id.jpg'))
    await renderPicker('id-front')
    await press('Camera')
  })

  test('the screen that asked for the photo receives it', async () => {
    expect(await renderPicker('id-front')).toHaveBeenCalledWith('id.jpg')
  })

  test('another screen does not', async () => {
    expect(await renderPicker('avatar')).not.toHaveBeenCalled()
  })
})
