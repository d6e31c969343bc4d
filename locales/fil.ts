import account from './fil/account.json'
import assistant from './fil/assistant.json'
import auth from './fil/auth.json'
import billing from './fil/billing.json'
import chat from './fil/chat.json'
import common from './fil/common.json'
import communities from './fil/communities.json'
import explore from './fil/explore.json'
import leases from './fil/leases.json'
import listings from './fil/listings.json'
import notifications from './fil/notifications.json'
import pipeline from './fil/pipeline.json'
import roommates from './fil/roommates.json'
import safety from './fil/safety.json'
import verification from './fil/verification.json'
import workspace from './fil/workspace.json'

export const fil = {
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
