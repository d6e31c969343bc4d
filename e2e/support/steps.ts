import type { Page } from '@playwright/test'

import type { AppDriver } from './appDriver.ts'
import { pickPhotos } from './photos.ts'
import type { Step } from './writeControls.ts'

export async function runSteps(app: AppDriver, page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string' || step instanceof RegExp) await app.press(step)
    else if ('field' in step) await app.fill(step.field, step.text)
    else if ('date' in step) await app.pickDate(step.date)
    else await pickPhotos({ app, page }, step.photoFrom, ['room-1'])
  }
}
