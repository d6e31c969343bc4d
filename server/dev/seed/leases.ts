import type { Context } from '../../src/context.ts'
import { requireFound } from '../../src/http/errors.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { acceptInvitation } from '../../src/modules/leases/acceptance.ts'
import { inviteTenant } from '../../src/modules/leases/invitations.ts'
import { endLapsedLeases } from '../../src/modules/leases/lapses.ts'
import { signLease } from '../../src/modules/leases/signing.ts'
import { getPropertyRecord } from '../../src/modules/properties/access.ts'
import { addDays, addMonths, toInstant, toManilaDate } from '../../src/rules/calendar.ts'
import { getLeaseEndDate } from '../../src/rules/leases.ts'
import { toSessionUser, type SeedContext } from './seedContext.ts'

const BEDSPACE = "Ladies' bedspace near UST"
const ROOMS = 'Sunny room off Taft'
const MENS_BEDSPACE = "Men's bedspace on España"
const STUDIOS = 'Studio across Ateneo Gate 3'
const DORM = 'Student dorm near UP Diliman'

type SampleLease = {
  title: string
  unitLabel: string
  /** A user accepts the invitation; a mobile number leaves it open. */
  tenant: User | string | undefined
  /** The lease starts this many months from the current one. */
  monthOffset: number
  monthCount?: number
  dueDay?: number
}

async function seedLease(context: Context, manager: User, sample: SampleLease): Promise<void> {
  const { title, unitLabel, tenant, monthOffset, monthCount = 12, dueDay = 5 } = sample
  if (!tenant) return
  const { id } = requireFound(
    await context.db.selectOne<{ id: string }>('SELECT id FROM properties WHERE title = ?', [title])
  )
  const thisMonth = toManilaDate(context.clock.now()).slice(0, 7)
  const startDate = addMonths(`${thisMonth}-${String(dueDay).padStart(2, '0')}`, monthOffset)
  const hasStarted = monthOffset < 0
  const issuedAt = hasStarted ? toInstant(addDays(startDate, -6), '14:20') : context.clock.now()
  const issuingContext = { ...context, clock: { now: () => issuedAt } }

  const { token } = await inviteTenant(issuingContext, toSessionUser(manager), id, {
    ...{ startDate, dueDay, unitLabel },
    identifier:
      typeof tenant === 'string'
        ? { email: null, phone: tenant }
        : { email: tenant.email ?? '', phone: null },
    endDate: getLeaseEndDate(startDate, monthCount),
    rentPhp: (await getPropertyRecord(context, id)).pricePhp
  })
  if (typeof tenant === 'string') return
  const leaseId = await acceptInvitation(issuingContext, tenant.id, token)
  if (hasStarted) await signLease(issuingContext, tenant.id, leaseId, tenant.name)
}

export async function seedLeases({ context, logins, renters }: SeedContext): Promise<void> {
  const [ana, joy, mika, paolo, lia, kim, nina, carlo, , enzo] = renters
  const landlordLeases: SampleLease[] = [
    { title: BEDSPACE, unitLabel: 'Bed 4B', tenant: logins.renter, monthOffset: -5 },
    { title: BEDSPACE, unitLabel: 'Bed 2A', tenant: lia, monthOffset: -6, dueDay: 15 },
    { title: BEDSPACE, unitLabel: 'Bed 1A', tenant: joy, monthOffset: -5, monthCount: 6 },
    { title: BEDSPACE, unitLabel: 'Bed 3A', tenant: ana, monthOffset: -7, monthCount: 3 },
    { title: BEDSPACE, unitLabel: 'Bed 3B', tenant: '+639175550142', monthOffset: 1 },
    { title: ROOMS, unitLabel: 'Room 2', tenant: paolo, monthOffset: -6 },
    { title: MENS_BEDSPACE, unitLabel: 'Bed 1', tenant: enzo, monthOffset: 1 }
  ]
  const teamLeases: SampleLease[] = [
    { title: STUDIOS, unitLabel: 'Unit 301', tenant: mika, monthOffset: -6 },
    { title: STUDIOS, unitLabel: 'Unit 204', tenant: carlo, monthOffset: -3, dueDay: 15 },
    { title: DORM, unitLabel: 'Bed 7', tenant: kim, monthOffset: -5, monthCount: 6 },
    { title: DORM, unitLabel: 'Bed 12', tenant: nina, monthOffset: -5, monthCount: 6 }
  ]
  for (const sample of landlordLeases) await seedLease(context, logins.landlord, sample)
  for (const sample of teamLeases) await seedLease(context, logins.admin, sample)
  await endLapsedLeases(context)
}
