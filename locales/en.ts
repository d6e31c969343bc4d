import account from './en/account.json'
import assistant from './en/assistant.json'
import auth from './en/auth.json'
import billing from './en/billing.json'
import chat from './en/chat.json'
import common from './en/common.json'
import communities from './en/communities.json'
import explore from './en/explore.json'
import leases from './en/leases.json'
import listings from './en/listings.json'
import notifications from './en/notifications.json'
import pipeline from './en/pipeline.json'
import roommates from './en/roommates.json'
import safety from './en/safety.json'
import verification from './en/verification.json'
import workspace from './en/workspace.json'

export const en = {
  account,
  assistant,
  auth,
  billing,
  chat,
  common,
  communities,
  explore,
  leases,
  listings,
  notifications,
  pipeline,
  roommates,
  safety,
  verification,
  workspace
}
