import { z } from 'zod'

import type { Context } from '../../context.ts'
import { commonErrors, requireFound } from '../../http/errors.ts'
import { idInput } from '../../http/fields.ts'
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts'
import { abbreviateName } from '../../rules/names.ts'
import {
  getMatchScore,
  hasBudgetOverlap,
  listBadges,
  listDeductions,
  MIN_MATCH_SCORE,
  type DeductionFactor
} from '../../rules/roommates.ts'
import { getMediaUrl } from '../media/urls.ts'
import { selectCandidates, selectTierCandidates, type CandidateRow } from './matchQueries.ts'
import type { ProfileRow } from './profileQueries.ts'
import { requireProfile, toAnswers } from './profiles.ts'
import type { Connection, Match, MatchesQuery } from './schemas.ts'
import { listScoreTiers } from './scoreTiers.ts'

const matchCursor = z.object({ score: z.int(), habitKey: z.int(), userId: idInput })

function toConnection(row: CandidateRow): Connection {
  const { sentId, sentStatus, receivedId, receivedStatus, conversationId } = row
  if (sentStatus === 'accepted') return { status: 'connected', requestId: sentId, conversationId }
  if (receivedStatus === 'accepted') {
    return { status: 'connected', requestId: receivedId, conversationId }
  }
  if (receivedStatus === 'pending') {
    return { status: 'received', requestId: receivedId, conversationId }
  }
  if (sentStatus === 'pending') return { status: 'sent', requestId: sentId, conversationId }
  return { status: sentStatus ?? 'none', requestId: null, conversationId }
}

export function toMatch(context: Context, viewer: ProfileRow, row: CandidateRow): Match {
  const answers = toAnswers(row)
  const viewerAnswers = toAnswers(viewer)
  const deductions = listDeductions(viewerAnswers, answers, hasBudgetOverlap(viewer, row))
  const isHigher: Record<DeductionFactor, boolean> = {
    cleanliness: answers.cleanliness > viewerAnswers.cleanliness,
    smoking: answers.smoking,
    pets: answers.pets,
    sleep: answers.sleep === 'late',
    budget: answers.budgetMin > viewerAnswers.budgetMin
  }
  return {
    userId: row.userId,
    name: abbreviateName(row.name),
    avatarUrl: row.avatarId && getMediaUrl(context, row.avatarId, 'card'),
    cityName: row.cityName,
    score: getMatchScore(deductions),
    deductions: deductions.map(({ factor, points }) => ({
      factor,
      points,
      direction: isHigher[factor] ? 'higher' : 'lower'
    })),
    badges: listBadges(answers, row.idStatus === 'verified'),
    connection: toConnection(row),
    ...answers
  }
}

/** Runs one query per score tier until the page is full: usually one, and at most twelve. */
export async function listMatches(
  context: Context,
  userId: string,
  { verifiedOnly, budgetOverlap, cursor, limit }: MatchesQuery
): Promise<Page<Match>> {
  const position = decodeCursor(cursor, matchCursor)
  const viewer = await requireProfile(context, userId)
  const rankedRows: { score: number; row: CandidateRow }[] = []
  for (const tier of listScoreTiers(toAnswers(viewer), budgetOverlap)) {
    if (position && tier.score > position.score) continue
    const rows = await selectTierCandidates(context.db, viewer, {
      tier,
      isVerifiedOnly: verifiedOnly,
      after: tier.score === position?.score ? position : undefined,
      limit: limit + 1 - rankedRows.length
    })
    rankedRows.push(...rows.map((row) => ({ score: tier.score, row })))
    if (rankedRows.length > limit) break
  }
  const { items, nextCursor } = createPage(rankedRows, limit, ({ score, row }) => ({
    score,
    habitKey: row.habitKey,
    userId: row.userId
  }))
  return { items: items.map(({ row }) => toMatch(context, viewer, row)), nextCursor }
}

/** A profile can be opened by its matches, and by the other party of a pending or accepted request. */
export async function getMatch(context: Context, viewerId: string, userId: string): Promise<Match> {
  const viewer = await requireProfile(context, viewerId)
  const row = requireFound((await selectCandidates(context.db, viewer, [userId]))[0])
  const match = toMatch(context, viewer, row)
  const isListed = row.isEligible && match.score >= MIN_MATCH_SCORE
  if (!isListed && match.connection.requestId === null) throw commonErrors.not_found()
  return match
}
