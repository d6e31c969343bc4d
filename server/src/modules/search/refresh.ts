import type { Context } from '../../context.ts'
import { runInTransaction } from '../../database/transaction.ts'
import { formatLocality } from '../../rules/addresses.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import { getVacancy } from '../../rules/vacancy.ts'
import * as queries from './refreshQueries.ts'

// MySQL scans the table when an IN list outgrows the range optimizer's memory.
const BATCH_SIZE = 500

function getIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id)
}

async function refreshVacancy(
  { db, clock }: Context,
  properties: queries.SourceRow[]
): Promise<void> {
  const leases = await queries.selectHoldingLeases(db, getIds(properties))
  const today = toManilaDate(clock.now())
  for (const property of properties) {
    const propertyLeases = leases.filter(({ propertyId }) => propertyId === property.id)
    const vacancy = getVacancy(property, propertyLeases, today)
    const isUnchanged =
      vacancy.vacancyCount === property.vacancyCount && vacancy.vacantFrom === property.vacantFrom
    if (!isUnchanged) await queries.updateVacancy(db, property.id, vacancy)
  }
}

async function refreshLocality({ db }: Context, states: queries.StateRow[]): Promise<void> {
  for (const state of states) {
    const locality = state.cityName ? formatLocality(state.address, state.cityName) : ''
    if (locality !== state.locality) await queries.updateLocality(db, state.id, locality)
  }
}

async function refreshBatch(transaction: Context, propertyIds: string[]): Promise<void> {
  const { db, clock } = transaction
  const properties = await queries.lockProperties(db, propertyIds)
  if (properties.length === 0) return
  await refreshVacancy(transaction, properties)

  const states = await queries.selectStates(db, propertyIds)
  await refreshLocality(transaction, states)
  if (states.some((row) => row.isVerified !== row.isStoredAsVerified)) {
    await queries.updateVerified(db, propertyIds, getIds(states.filter((row) => row.isVerified)))
  }
  const publicIds = getIds(states.filter((row) => row.isPublic))
  const hiddenIds = getIds(states.filter((row) => !row.isPublic))
  if (publicIds.length > 0) await queries.upsertSearchRows(db, publicIds, clock.now())
  if (hiddenIds.length > 0) await queries.deleteSearchRows(db, hiddenIds)
}

/** Rewrites the derived columns of these properties, and their `property_search` rows. */
export function refreshProperties(context: Context, propertyIds: string[]): Promise<void> {
  // Every transaction locks properties in id order.
  const sortedIds = propertyIds.toSorted()
  return runInTransaction(context, async (transaction) => {
    for (let start = 0; start < sortedIds.length; start += BATCH_SIZE) {
      await refreshBatch(transaction, sortedIds.slice(start, start + BATCH_SIZE))
    }
  })
}

export async function refreshOwnedProperties(context: Context, ownerId: string): Promise<void> {
  await refreshProperties(context, getIds(await queries.selectOwnedProperties(context.db, ownerId)))
}

export async function refreshWorkspaceProperties(
  context: Context,
  workspaceId: string
): Promise<void> {
  const properties = await queries.selectWorkspaceProperties(context.db, workspaceId)
  await refreshProperties(context, getIds(properties))
}

/** Frees the bed of each lease that is past its end date, whether or not it is marked ended yet. */
export async function refreshLapsedVacancies(context: Context): Promise<void> {
  const today = toManilaDate(context.clock.now())
  for (const { id } of await queries.selectPropertiesWithLapsedLeases(context.db, today)) {
    await refreshProperties(context, [id])
  }
}
