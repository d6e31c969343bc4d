import { TASK_SCREEN_OPTIONS, type Flow } from '@/lib/navigation/flow'

import { InviteMemberScreen } from './InviteMemberScreen'
import { MemberInvitationScreen } from './MemberInvitationScreen'
import { WorkspaceScreen } from './WorkspaceScreen'

export const workspaceFlow: Flow = {
  screens: {
    Workspace: { component: WorkspaceScreen, path: 'workspace', requiresWorkspace: true },
    InviteMember: { component: InviteMemberScreen, options: TASK_SCREEN_OPTIONS },
    MemberInvitation: { component: MemberInvitationScreen, path: 'member-invitations/:token' }
  }
}
