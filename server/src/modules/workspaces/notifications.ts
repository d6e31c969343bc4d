import type { Language } from '../../rules/accounts.ts'
import { MEMBER_INVITATION_DAYS, type WorkspaceRole } from '../../rules/workspaces.ts'
import type { NotificationTemplate } from '../notifications/delivery.ts'

type MembershipChange = { workspaceName: string; change: WorkspaceRole | 'owner' | 'removed' }
type InvitationEmail = { workspaceName: string; role: WorkspaceRole; url: string }

export const membershipChangedNotification: NotificationTemplate<MembershipChange> = {
  category: 'account',
  en: ({ workspaceName, change }) => ({
    title: workspaceName,
    body: change === 'removed' ? 'You are no longer on this team.' : `Your role is now ${change}.`
  }),
  fil: ({ workspaceName, change }) => ({
    title: workspaceName,
    body:
      change === 'removed' ? 'Wala ka na sa team na ito.' : `Ang role mo na ngayon ay ${change}.`
  })
}

export const memberJoinedNotification: NotificationTemplate<{ name: string; role: WorkspaceRole }> =
  {
    category: 'account',
    en: ({ name, role }) => ({ title: 'New team member', body: `${name} joined as ${role}.` }),
    fil: ({ name, role }) => ({
      title: 'Bagong team member',
      body: `Sumali si ${name} bilang ${role}.`
    })
  }

export const INVITATION_EMAILS: Record<
  Language,
  (params: InvitationEmail) => { subject: string; text: string }
> = {
  en: ({ workspaceName, role, url }) => ({
    subject: `Join ${workspaceName} on Pugad`,
    text: `${workspaceName} invited you to its team on Pugad as ${role}. This link works once, for ${MEMBER_INVITATION_DAYS} days: ${url}`
  }),
  fil: ({ workspaceName, role, url }) => ({
    subject: `Sumali sa ${workspaceName} sa Pugad`,
    text: `Iniimbitahan ka ng ${workspaceName} sa team nito sa Pugad bilang ${role}. Isang beses lang magagamit ang link na ito, sa loob ng ${MEMBER_INVITATION_DAYS} araw: ${url}`
  })
}
