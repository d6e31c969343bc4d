import type { Page } from '@playwright/test'

import { suspendUser } from '../../server/src/modules/safety/suspensions.ts'
import { addDays, toManilaDate } from '../../server/src/rules/calendar.ts'
import { createBill, sendWebhook, startPayment } from '../../server/test/support/billing.ts'
import type { LaunchedServer } from '../../server/test/support/launchServer.ts'
import { createUser } from '../../server/test/support/users.ts'
import { createUserClient, seedSample, selectRow, type SeededSample } from '../support/sample.ts'
import { getScreens } from '../support/screens.ts'
import { runSteps } from '../support/steps.ts'
import { expect, test } from '../support/test.ts'
import { getWriteControls, type WriteSample } from '../support/writeControls.ts'

// Each shard is one test, so that the workers share the table.
const SHARD_COUNT = 2

async function seedWriteSample(server: LaunchedServer): Promise<SeededSample & WriteSample> {
  const sample = await seedSample(server)
  const tomorrow = addDays(toManilaDate(new Date()), 1)
  const tenancy = {
    landlord: { api: await createUserClient(server, sample.users.landlord) },
    tenant: { api: await createUserClient(server, sample.users.renter) },
    lease: { id: sample.leaseId }
  }

  // A payment that succeeds after its bill was cancelled must be refunded.
  const bill = await createBill(tenancy, 500, { dueDate: tomorrow })
  const payment = await startPayment(tenancy, bill.id)
  await sendWebhook(server, payment, 'failed')
  await tenancy.landlord.api.post(`/bills/${bill.id}/void`, { reason: 'cancelled' }).expect(200)
  await sendWebhook(server, payment)

  const draft = await tenancy.landlord.api.post(`/properties/${sample.listing.id}/duplicate`)
  await tenancy.landlord.api.patch(`/properties/${draft.body.id}`, { title: 'Annex' }).expect(200)
  await suspendUser(server.context, (await createUser(server)).id, 'Scam')
  const appliedInquiry = await selectRow(
    server,
    "SELECT id FROM inquiries WHERE stage = 'applied' AND assignee_id = ?",
    sample.users.agent.id
  )
  return {
    ...sample,
    tomorrow,
    refundBillId: bill.id,
    draftListingId: draft.body.id,
    appliedInquiryId: appliedInquiry.id
  }
}

/** Returns the write requests that the page starts during `action`. */
async function recordWrites(page: Page, action: () => Promise<void>): Promise<string[]> {
  const writes: string[] = []
  const recordWrite = (request): void => {
    if (request.method() !== 'GET') writes.push(`${request.method()} ${request.url()}`)
  }
  page.on('request', recordWrite)
  await action()
  page.off('request', recordWrite)
  return writes
}

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`offline, a write control shows the toast and sends nothing (shard ${shardIndex + 1})`, async ({
    app,
    page,
    server,
    t
  }) => {
    test.setTimeout(400_000)
    const sample = await seedWriteSample(server)
    const screens = getScreens(sample, t)
    const controls = Object.entries(getWriteControls(sample, t))
    const toast = page.getByText(t('offline.toastBody'))
    await app.open()

    for (const [index, [operation, control]] of controls.entries()) {
      if (index % SHARD_COUNT !== shardIndex) continue
      const { screen, login, params, steps } = { ...screens[control.screen], ...control }

      await test.step(operation, async () => {
        await app.openScreen(screen, { user: sample.users[login], params })
        await runSteps(app, page, steps.slice(0, -1))
        await app.waitForQueries()
        await expect(page.locator('[aria-busy=true]')).toHaveCount(0)
        await expect(toast).toBeHidden()
        await app.setOffline(true)

        const writes = await recordWrites(page, async () => {
          await runSteps(app, page, steps.slice(-1))
          await expect(toast).toBeVisible()
        })

        expect(writes).toEqual([])
        await app.setOffline(false)
      })
    }
  })
}
