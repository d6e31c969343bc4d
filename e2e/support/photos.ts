import { fileURLToPath } from 'node:url'

import type { Page } from '@playwright/test'

import type { AppDriver } from './appDriver.ts'

/** Presses the control that opens a picker, and picks photos from `server/dev/photos`. */
export async function pickPhotos(
  { app, page }: { app: AppDriver; page: Page },
  controlName: string,
  photoNames: string[]
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser')
  await app.press(controlName)
  const paths = photoNames.map((name) =>
    fileURLToPath(new URL(`../../server/dev/photos/${name}.jpg`, import.meta.url))
  )
  await (await fileChooser).setFiles(paths)
}
