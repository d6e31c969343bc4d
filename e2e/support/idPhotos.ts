import type { Page } from '@playwright/test'

import { renderSampleIdCard, renderSampleSelfie } from '../../server/dev/sampleIdImages.ts'
import type { AppDriver } from './appDriver.ts'

const RENDERERS = { front: renderSampleIdCard, selfie: renderSampleSelfie }

/** Presses the control that opens a picker, and picks a drawing of `userName`'s ID or face. */
export async function pickIdPhoto(
  { app, page }: { app: AppDriver; page: Page },
  controlName: string,
  kind: keyof typeof RENDERERS,
  userName: string
): Promise<void> {
  const buffer = await RENDERERS[kind](userName)
  const fileChooser = page.waitForEvent('filechooser')
  await app.press(controlName)
  await (await fileChooser).setFiles({ name: `${kind}.jpg`, mimeType: 'image/jpeg', buffer })
}
