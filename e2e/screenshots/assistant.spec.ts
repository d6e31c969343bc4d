import { createFakeAiReplier } from '../../server/test/support/fakeAiReplier.ts'
import { createProperty } from '../../server/test/support/properties.ts'
import { createLandlord } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

const aiReplier = createFakeAiReplier()

test.use({ serverOptions: { dependencies: { aiReplier } } })
test.beforeEach(() => aiReplier.reset())

test('assistant settings with content', async ({ app, t }) => {
  const { landlord } = await app.seed()
  await app.open({ user: landlord, mode: 'managing', link: '/assistant' })
  await app.expectText(t('assistant:settings.heading'))
  await app.capture('assistant/settings')

  await app.press(new RegExp(`^Ladies' bedspace near UST`))
  await app.expectText('Are visitors allowed?')
  await app.capture('assistant/listing')

  async function tryQuestion(question: string, expectedText: string): Promise<void> {
    await app.fill(t('assistant:preview.label'), question)
    await app.press(t('assistant:preview.ask'))
    await app.expectText(expectedText)
  }

  await tryQuestion(
    'may curfew po ba?',
    t('assistant:preview.fromFaq', { sourceLabel: 'Is there a curfew?' })
  )
  await app.capture('assistant/try-answered')
  aiReplier.setImplementation(() => Promise.reject(new Error('Status 503')))
  await tryQuestion('may curfew po ba?', t('assistant:preview.failed'))
  await app.capture('assistant/try-failed')
  aiReplier.reset()
  await tryQuestion('Can I bring my fridge?', t('assistant:preview.unsure'))
  await app.capture('assistant/try-unsure')

  await app.press(t('assistant:preview.addFaq'))
  await app.press(t('actions.save'))
  await app.expectText(t('errors.required'))
  await app.capture('assistant/faq-error')
  await app.press(t('actions.close'))
  await app.press(t('actions.back'))

  await app.press(t('assistant:faqs.workspaceTitle'))
  await app.expectText('Does it flood?')
  await app.capture('assistant/workspace-faqs')
  await app.press('Does it flood?')
  await app.press(t('actions.delete'))
  await app.capture('assistant/faq-delete')
})

test('quick replies and office hours with content', async ({ app, t }) => {
  const { landlord } = await app.seed()
  await app.open({ user: landlord, mode: 'managing', link: '/assistant' })
  await app.press(t('assistant:templates.title'))
  await app.expectText('Directions')
  await app.capture('assistant/templates')
  await app.press('Viewing times')
  await app.capture('assistant/template-editor')
  await app.press(t('actions.close'))
  await app.press(t('actions.back'))

  await app.press(t('assistant:officeHours.title'))
  await app.expectText(t('assistant:officeHours.closed'))
  await app.capture('assistant/office-hours')
  await app.press('6:00 PM')
  await app.pickDate('07:30')
  await app.expectText(t('assistant:errors.office_close_before_open'))
  await app.capture('assistant/office-hours-error')
})

test('a new workspace', async ({ app, server, t }) => {
  const landlord = await createLandlord(server)
  await app.open({ user: landlord, link: '/assistant' })
  await app.expectText(t('assistant:settings.emptyTitle'))
  await app.capture('assistant/settings-empty')

  await app.press(t('assistant:templates.title'))
  await app.expectText(t('assistant:templates.emptyTitle'))
  await app.capture('assistant/templates-empty')
  await app.press(t('actions.back'))

  await app.press(t('assistant:officeHours.title'))
  await app.expectText(t('assistant:officeHours.alwaysOpenHint'))
  await app.capture('assistant/office-hours-always-open')

  await createProperty(server, landlord)
  await app.open({ user: landlord, link: '/assistant' })
  await app.press(new RegExp(`^Ladies' bedspace near UST`))
  await app.expectText(t('assistant:faqs.emptyTitle'))
  await app.capture('assistant/listing-empty')
  await app.press(t('assistant:faqs.add'))
  await app.capture('assistant/faq-new')
})

test('an agent reads the office hours', async ({ app, t }) => {
  const { agent } = await app.seed()
  await app.open({ user: agent, mode: 'managing', link: '/assistant' })
  await app.press(t('assistant:officeHours.title'))
  await app.expectText(t('assistant:adminOnly'))
  await app.capture('assistant/office-hours-read-only')
})
