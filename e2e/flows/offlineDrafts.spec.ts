import type { Page } from '@playwright/test'

import { createUser } from '../../server/test/support/users.ts'
import { seedSample } from '../support/sample.ts'
import { getScreens } from '../support/screens.ts'
import { runSteps } from '../support/steps.ts'
import { expect, test } from '../support/test.ts'
import type { Control } from '../support/writeControls.ts'

/** `steps` reveal the field whose label has the locale key `fieldKey`. */
type Draft = Omit<Control, 'steps'> & { steps?: Control['steps']; fieldKey: string }

async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction((text) => localStorage['pugad.formDrafts']?.includes(text), text)
}

test('every text draft typed offline survives a restart', async ({ app, page, server, t }) => {
  test.setTimeout(240_000)
  const sample = await seedSample(server)
  const screens = getScreens(sample, t)
  const drafts: Draft[] = [
    { screen: 'Thread', fieldKey: 'chat:composer.label' },
    { screen: 'ListingEditor', fieldKey: 'listings:editor.title' },
    { screen: 'ListingEditor', params: {}, fieldKey: 'listings:editor.title' },
    { screen: 'Apply', fieldKey: 'pipeline:apply.message' },
    { screen: 'Inquiry', steps: [t('actions.edit')], fieldKey: 'pipeline:notes.hint' },
    { screen: 'InviteTenant', fieldKey: 'leases:terms.unitLabel' },
    { screen: 'IssueLease', fieldKey: 'leases:terms.unitLabel' },
    { screen: 'RenewLease', fieldKey: 'leases:terms.unitLabel' },
    { screen: 'NewStatement', fieldKey: 'billing:items.label' },
    { screen: 'UtilitySplit', fieldKey: 'billing:utility.currentReading' },
    { screen: 'FaqEditor', fieldKey: 'assistant:faqEditor.answer' },
    { screen: 'TemplateEditor', fieldKey: 'assistant:templateEditor.body' },
    { screen: 'ComposePost', fieldKey: 'communities:post.own' }
  ]

  async function openField(draft: Draft) {
    const { screen, login, params, steps = [] } = { ...screens[draft.screen], ...draft }
    await app.openScreen(screen, { user: sample.users[login], params })
    await runSteps(app, page, steps)
    await app.waitForQueries()
    return page.getByRole('textbox', { name: t(draft.fieldKey, { number: 1 }), exact: true })
  }

  await app.open()
  for (const [index, draft] of drafts.entries()) {
    const field = await openField(draft)
    await app.setOffline(true)
    await field.fill(`Draft ${index}`)
    await waitUntilStored(page, `Draft ${index}`)
    await app.setOffline(false)
  }

  await app.restart()

  for (const [index, draft] of drafts.entries()) {
    await expect(await openField(draft), draft.screen).toHaveValue(`Draft ${index}`)
  }
})

test('lifestyle answers chosen offline survive a restart', async ({ app, page, server, t }) => {
  const user = await createUser(server)
  const answer = page.getByRole('radio', { name: t('roommates:editor.answers.late') })
  await app.open()
  await app.openScreen('LifestyleEditor', { user })
  await app.waitForQueries()
  await app.setOffline(true)
  await answer.click()
  await waitUntilStored(page, 'late')
  await app.setOffline(false)

  await app.restart()

  await app.openScreen('LifestyleEditor', { user })
  await expect(answer).toBeChecked()
})
