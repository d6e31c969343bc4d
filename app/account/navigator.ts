import type { Flow } from '@/lib/navigation/flow'

import { AccountScreen } from './AccountScreen'
import { ChangeIdentifierScreen } from './ChangeIdentifierScreen'
import { ChangePasswordScreen } from './ChangePasswordScreen'
import { DeleteAccountScreen } from './DeleteAccountScreen'
import { EditProfileScreen } from './EditProfileScreen'
import { ModerationScreen } from './ModerationScreen'
import { SettingsScreen } from './SettingsScreen'

export const accountFlow: Flow = {
  screens: {
    Account: { component: AccountScreen, path: 'account' },
    Moderation: { component: ModerationScreen },
    Settings: { component: SettingsScreen, path: 'settings' },
    EditProfile: { component: EditProfileScreen },
    ChangeIdentifier: { component: ChangeIdentifierScreen },
    ChangePassword: { component: ChangePasswordScreen },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' }
  }
}
