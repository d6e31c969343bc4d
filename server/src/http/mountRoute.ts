import express, { type Express, type Request, type RequestHandler, type Response } from 'express'

import type { Context, SessionUser } from '../context.ts'
import { authenticateToken } from '../modules/accounts/sessions.ts'
import { commonErrors, parseInput } from './errors.ts'
import type { Access, Route } from './route.ts'

const MAX_BODY_BYTES = 100 * 1024
const RESPONSE_DEADLINE_MS = 20_000

const parseJsonBody = express.json({ limit: MAX_BODY_BYTES })
const parseRawBody = express.raw({ limit: MAX_BODY_BYTES, type: () => true })

function getBodyParsers({ body, bodyFormat }: Route): RequestHandler[] {
  if (bodyFormat === 'raw') return [parseRawBody]
  return body && !bodyFormat ? [parseJsonBody] : []
}

async function authorize(
  context: Context,
  access: Access,
  request: Request
): Promise<SessionUser | undefined> {
  const header = request.headers.authorization
  if (access === 'public' || (access === 'optional' && !header)) return undefined
  const user = await authenticateToken(context, header?.replace(/^Bearer /i, ''))
  if (access === 'moderator' && !user.roles.includes('moderator')) throw commonErrors.forbidden()
  return user
}

/** Answers 503 when a frozen dependency would otherwise leave the client waiting. */
function setResponseDeadline(response: Response): void {
  const timer = setTimeout(() => {
    if (!response.headersSent) response.status(503).json(commonErrors.unavailable().toBody())
  }, RESPONSE_DEADLINE_MS)
  response.on('close', () => clearTimeout(timer))
}

export function mountRoute(app: Express, serverContext: Context, route: Route): void {
  const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1')

  app[route.method](expressPath, ...getBodyParsers(route), async (request, response) => {
    // An upload's duration depends on the phone's connection.
    if (route.bodyFormat !== 'multipart') setResponseDeadline(response)
    const publicUrl = serverContext.getPublicUrl(request.headers.host)
    const context = { ...serverContext, publicUrl }
    const user = await authorize(context, route.access, request)
    const params = route.params?.safeParse(request.params)
    if (params && !params.success) throw commonErrors.not_found()
    const query = route.query && parseInput(route.query, request.query)
    const body = route.body && !route.bodyFormat && parseInput(route.body, request.body ?? {})

    const input = { context, user, params: params?.data, query, body, request, response }
    const result = await route.handle(input)
    if (route.responseContentType || response.headersSent) return
    response.json(route.response?.parse(result) ?? {})
  })
}
