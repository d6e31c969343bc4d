export type AccountParams = {
  Welcome: undefined
  SignIn: { identifier?: string } | undefined
  SignUp: undefined
  RequestReset: { identifier?: string } | undefined
  ConfirmReset: { identifier: string }
  Account: undefined
  Moderation: undefined
  Settings: undefined
  EditProfile: undefined
  ChangeIdentifier: { kind: 'email' | 'phone' }
  ChangePassword: undefined
  DeleteAccount: undefined
  Workspace: undefined
  InviteMember: undefined
  MemberInvitation: { token: string }
}
