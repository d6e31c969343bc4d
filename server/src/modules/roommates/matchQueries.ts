import type { Database } from '../../database/database.ts'
import { createUnblockedCondition } from '../safety/blockQueries.ts'
import type { ProfileRow } from './profileQueries.ts'
import type { RequestStatus } from './requestQueries.ts'
import type { ScoreTier } from './scoreTiers.ts'

/** Another user's profile, with the request in each direction between them and the viewer. */
export type CandidateRow = ProfileRow & {
  name: string
  avatarId: string | null
  cityName: string
  sentId: string | null
  sentStatus: RequestStatus | null
  receivedId: string | null
  receivedStatus: RequestStatus | null
  conversationId: string | null
  /** Visible, in the viewer's city, and allowed by both users' gender preferences. */
  isEligible: boolean
}

export type TierPosition = { habitKey: number; userId: string }

type TierSearch = {
  tier: ScoreTier
  isVerifiedOnly: boolean
  after: TierPosition | undefined
  limit: number
}

const ELIGIBLE_CONDITION = `p.city_code = ? AND p.is_visible = TRUE
  AND (p.gender = ? OR NOT (p.is_same_gender_only OR ?))`

function getEligibleValues(viewer: ProfileRow): (string | boolean | null)[] {
  return [viewer.cityCode, viewer.gender, viewer.isSameGenderOnly]
}

const CANDIDATE_COLUMNS = `p.*, u.name, u.avatar_id, u.id_status, c.name AS city_name,
  sent.id AS sent_id, sent.status AS sent_status,
  received.id AS received_id, received.status AS received_status,
  COALESCE(sent.conversation_id, received.conversation_id) AS conversation_id`

// Takes the viewer's id five times.
const CANDIDATE_JOINS_AND_FILTER = `JOIN users u ON u.id = p.user_id
  JOIN cities c ON c.code = p.city_code
  LEFT JOIN roommate_requests sent ON sent.from_id = ? AND sent.to_id = p.user_id
  LEFT JOIN roommate_requests received ON received.to_id = ? AND received.from_id = p.user_id
  WHERE u.status = 'active' AND p.user_id <> ? AND ${createUnblockedCondition('p.user_id')}`

function getJoinValues(viewer: ProfileRow): string[] {
  return Array<string>(5).fill(viewer.userId)
}

/** Omits the viewer, inactive users and blocked users. */
export async function selectCandidates(
  db: Database,
  viewer: ProfileRow,
  userIds: string[]
): Promise<CandidateRow[]> {
  if (userIds.length === 0) return []
  return db.selectAll(
    `SELECT ${CANDIDATE_COLUMNS}, (${ELIGIBLE_CONDITION}) AS is_eligible
     FROM lifestyle_profiles p ${CANDIDATE_JOINS_AND_FILTER} AND p.user_id IN (?)`,
    [...getEligibleValues(viewer), ...getJoinValues(viewer), userIds]
  )
}

/** Reads one score tier in index order, so the scan stops at `limit` rows. */
export function selectTierCandidates(
  db: Database,
  viewer: ProfileRow,
  { tier, isVerifiedOnly, after, limit }: TierSearch
): Promise<CandidateRow[]> {
  // No profile has habit key 0. It keeps an empty IN list valid.
  const overlappingKeys = [0, ...tier.overlappingKeys]
  const disjointKeys = [0, ...tier.disjointKeys]
  return db.selectAll(
    `SELECT STRAIGHT_JOIN ${CANDIDATE_COLUMNS}, TRUE AS is_eligible
     FROM lifestyle_profiles p FORCE INDEX (match_order) ${CANDIDATE_JOINS_AND_FILTER}
       AND ${ELIGIBLE_CONDITION} AND p.habit_key IN (?)
       AND IF(p.budget_min <= ? AND p.budget_max >= ?, p.habit_key IN (?), p.habit_key IN (?))
       ${isVerifiedOnly ? "AND u.id_status = 'verified'" : ''}
       ${after ? 'AND (p.habit_key > ? OR (p.habit_key = ? AND p.user_id > ?))' : ''}
     ORDER BY p.habit_key, p.user_id LIMIT ?`,
    [
      ...getJoinValues(viewer),
      ...getEligibleValues(viewer),
      [...tier.overlappingKeys, ...tier.disjointKeys],
      viewer.budgetMax,
      viewer.budgetMin,
      overlappingKeys,
      disjointKeys,
      ...(after ? [after.habitKey, after.habitKey, after.userId] : []),
      limit
    ]
  )
}
