import type { Context } from '../../src/context.ts'
import { selectUserByIdentifier } from '../../src/modules/accounts/queries.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { ensureTestLogins, ensureUser } from '../testLogins.ts'
import { seedAssistant } from './assistant.ts'
import { seedBilling } from './billing.ts'
import { seedChat } from './chat.ts'
import { seedIdSubmissions } from './idSubmissions.ts'
import { seedInquiries } from './inquiries.ts'
import { seedLeases } from './leases.ts'
import { seedProperties } from './properties.ts'
import { seedSocial } from './social.ts'

const RENTER_NAMES = [
  'Ana Lopez',
  'Joy Domingo',
  'Mika Torres',
  'Paolo Garcia',
  'Lia Cruz',
  'Kim Villanueva',
  'Niña Dela Peña',
  'Carlo Aquino',
  'Jasmine Ramos',
  'Enzo Bautista',
  'Trisha Navarro',
  'Marco Salazar'
]

/** Returns false, and changes nothing, when the sample renters already exist. */
export async function seedSampleContent(context: Context): Promise<boolean> {
  const firstRenter = { email: 'renter1@pugad.test', phone: null }
  if (await selectUserByIdentifier(context.db, firstRenter)) return false

  const logins = await ensureTestLogins(context)
  const renters: User[] = []
  for (const [index, name] of RENTER_NAMES.entries()) {
    renters.push(await ensureUser(context, `renter${index + 1}`, name))
  }

  const steps = [
    seedIdSubmissions,
    seedProperties,
    seedAssistant,
    seedInquiries,
    seedLeases,
    seedBilling,
    seedChat,
    seedSocial
  ]
  for (const seedStep of steps) await seedStep({ context, logins, renters })
  return true
}
