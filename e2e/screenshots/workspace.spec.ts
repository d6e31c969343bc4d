import { setPlan } from '../../server/src/modules/workspaces/team.ts'
import { createLandlord, createMember, createUser } from '../../server/test/support/users.ts'
import { test } from '../support/test.ts'

test('solo workspace', async ({ app, server, t }) => {
  await app.open({ user: await createLandlord(server), link: '/workspace' })
  await app.expectText(t('workspace:members'))
  await app.capture('workspace/solo')

  await app.press(t('workspace:invite.title'))
  await app.expectText(t('workspace:enterprise.contact'))
  await app.capture('workspace/enterprise-prompt')
  await app.press(t('actions.close'))

  await app.press(t('workspace:switch'))
  await app.capture('workspace/switcher')
  await app.press(t('actions.close'))

  await app.press(t('workspace:rename'))
  await app.capture('workspace/rename')
})

test('enterprise workspace', async ({ app, page, server, t }) => {
  const admin = await createLandlord(server)
  await setPlan(server.context, admin.workspaceId, 'enterprise')
  await admin.api.patch(`/workspaces/${admin.workspaceId}`, { name: 'Reyes Residences' })
  const agent = await createMember(server, admin.workspaceId, 'agent')
  await app.open({ user: admin, link: '/workspace' })
  await app.press(t('workspace:invite.title'))
  await app.fill(t('identifier'), '0917 555 0142')
  await app.capture('workspace/invite')
  await app.press(t('workspace:invite.submit'))
  await app.expectText(t('workspace:invite.sentTitle'))
  await app.capture('workspace/invite-sent')
  await app.press(t('actions.done'))
  await app.expectText(t('workspace:invited'))
  await app.capture('workspace/team')
  await app.press(agent.name)
  await app.capture('workspace/member-menu')
  await app.press(t('workspace:transfer.action'))
  await app.expectText(t('workspace:transfer.title', { name: agent.name }))
  await app.capture('workspace/transfer')

  await app.open({ user: agent, mode: 'managing', link: '/workspace' })
  await app.expectText(t('workspace:members'))
  await app.capture('workspace/agent')

  const path = `/workspaces/${admin.workspaceId}/member-invitations`
  const { body } = await admin.api.post(path, { identifier: 'vicky@example.com', role: 'viewer' })
  await page.goto(body.url)
  await app.capture('workspace/invitation-page')
  const recipient = { user: await createUser(server), link: `/member-invitations/${body.token}` }
  await app.open(recipient)
  await app.expectText(t('workspace:invitation.accept'))
  await app.capture('workspace/invitation')

  await admin.api.delete(`${path}/${body.id}`)
  await app.open(recipient)
  await app.expectText(t('workspace:invitation.revoked'))
  await app.capture('workspace/invitation-revoked')
})
