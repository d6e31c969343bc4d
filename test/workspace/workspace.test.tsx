import { fireEvent, screen } from '@testing-library/react-native'

import { InviteMemberScreen } from '@/app/workspace/InviteMemberScreen'
import { MemberInvitationScreen } from '@/app/workspace/MemberInvitationScreen'
import { WorkspaceScreen } from '@/app/workspace/WorkspaceScreen'

import { createPage, mockApi } from '../support/mockApi'
import { renderScreen } from '../support/renderScreen'
import { createStaff, landlord } from '../support/users'

const agent = {
  user: { id: 'agent-1', name: 'Ramon Mendoza', avatarUrl: null, isIdVerified: false },
  role: 'agent',
  isOwner: false,
  openInquiryCount: 3
}

async function renderWorkspace(user, member = agent) {
  mockApi.onGet('/workspaces/workspace-1/members').reply(200, createPage([member]))
  await renderScreen(WorkspaceScreen, { user })
  await screen.findByText('Ramon Mendoza')
}

test("an admin sees each agent's open count", async () => {
  await renderWorkspace(createStaff('admin'))

  expect(screen.getByText('Agent · 3 open inquiries')).toBeOnTheScreen()
})

test('a suspended member is shown as inactive', async () => {
  await renderWorkspace(createStaff('admin'), { ...agent, isInactive: true })

  expect(screen.getByText('Agent · Account inactive')).toBeOnTheScreen()
})

test('inviting on a solo plan shows the enterprise prompt', async () => {
  await renderWorkspace(landlord)

  fireEvent.press(screen.getByRole('button', { name: 'Invite a member' }))

  expect(await screen.findByText('Teams need the enterprise plan')).toBeOnTheScreen()
})

test('a viewer is offered no control over the team', async () => {
  await renderWorkspace(createStaff('viewer'))

  expect(screen.queryByRole('button', { name: /Invite|Rename|Ramon/ })).toBeNull()
})

test('a new invitation can be shared', async () => {
  const url = 'https://pugad.test/invite/member/abc'
  mockApi.onPost('/workspaces/workspace-1/member-invitations').reply(200, { url })
  const { device } = await renderScreen(InviteMemberScreen, { user: createStaff('admin') })
  fireEvent.changeText(screen.getByLabelText('Email or mobile number'), 'ramon@example.com')
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }))

  fireEvent.press(await screen.findByRole('button', { name: 'Share the link' }))

  expect(device.share).toHaveBeenCalledWith(expect.stringContaining(url))
})

test.each([
  ['pending', 'Join Taft Rooms'],
  ['used', 'This invitation was already used'],
  ['expired', 'This invitation has expired'],
  ['revoked', 'This invitation was cancelled']
])('a %s invitation says "%s"', async (status, title) => {
  mockApi
    .onGet('/member-invitations/abc')
    .reply(200, { status, workspaceName: 'Taft Rooms', role: 'agent' })

  await renderScreen(MemberInvitationScreen, { params: { token: 'abc' } })

  expect(await screen.findByText(title)).toBeOnTheScreen()
})
