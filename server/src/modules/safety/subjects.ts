import type { Context } from '../../context.ts'
import { requireFound } from '../../http/errors.ts'
import type { ReportSubjectType } from '../../rules/safety.ts'
import { selectUser } from '../accounts/queries.ts'
import { getReportableMessage, removeMessage } from '../chat/service.ts'
import { getPost, removePost } from '../communities/posts.ts'
import { requirePublicProperty } from '../properties/access.ts'
import { removeProperty } from '../properties/moderation.ts'
import { selectPropertyRecord } from '../properties/queries.ts'
import { findProfile, removeProfileContent } from '../roommates/profiles.ts'

type SubjectRef = { subjectType: ReportSubjectType; subjectId: string }

/** Returns who answers for the subject and its text. Throws a 404 unless the reporter can see it. */
export async function getSubject(
  context: Context,
  reporterId: string,
  { subjectType, subjectId }: SubjectRef
): Promise<{ reportedUserId: string; content: string }> {
  switch (subjectType) {
    case 'property': {
      const { ownerId, title, description } = await requirePublicProperty(context, subjectId)
      return { reportedUserId: ownerId, content: `${title}\n${description}`.trim() }
    }
    case 'user': {
      requireFound(await selectUser(context.db, subjectId))
      const profile = await findProfile(context, subjectId)
      return { reportedUserId: subjectId, content: profile?.bio ?? '' }
    }
    case 'post': {
      const { authorId, body } = await getPost(context, subjectId)
      return { reportedUserId: authorId, content: body }
    }
    case 'message': {
      const { senderId, body } = await getReportableMessage(context, reporterId, subjectId)
      return { reportedUserId: senderId, content: body }
    }
  }
}

/** Succeeds when the author has deleted the subject since it was reported. */
export async function removeSubject(
  context: Context,
  moderatorId: string,
  { subjectType, subjectId }: SubjectRef,
  reason: string
): Promise<void> {
  switch (subjectType) {
    case 'property':
      if (!(await selectPropertyRecord(context.db, subjectId))) return
      return removeProperty(context, moderatorId, subjectId, reason)
    case 'user':
      return removeProfileContent(context, subjectId)
    case 'post':
      return removePost(context, subjectId)
    case 'message':
      return removeMessage(context, subjectId)
  }
}
