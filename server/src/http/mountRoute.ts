import express, { type Request, type RequestHandler, type Response, type Router } from 'express'
import helmet from 'helmet'
import { z } from 'zod'

import type { Context, SessionUser, WorkspaceRoles } from '../context.ts'
import { authenticateToken } from '../modules/accounts/sessions.ts'
import { commonErrors, parseInput } from './errors.ts'
import type { Access, Route } from './route.ts'

type CompiledSchemas = Pick<Route, 'params' | 'query' | 'response'>

const MAX_BODY_BYTES = 100 * 1024
const RESPONSE_DEADLINE_MS = 20_000

const parseJsonBody = express.json({ limit: MAX_BODY_BYTES })
const parseRawBody = express.raw({ limit: MAX_BODY_BYTES, type: () => true })

// Only pages and files get these. On JSON they would add 700 bytes that no browser acts on.
const setBrowserHeaders = helmet({
  // Partner sites and link previews embed listing photos.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } }
})

function getMiddleware({ body, bodyFormat, responseContentType }: Route): RequestHandler[] {
  if (responseContentType) return [setBrowserHeaders]
  if (bodyFormat === 'raw') return [parseRawBody]
  return body && !bodyFormat ? [parseJsonBody] : []
}

async function authorize(
  context: Context,
  access: Access,
  request: Request
): Promise<{ user?: SessionUser; workspaceRoles?: WorkspaceRoles }> {
  const header = request.headers.authorization
  if (access === 'public' || (access === 'optional' && !header)) return {}
  const caller = await authenticateToken(context, header?.replace(/^Bearer /i, ''))
  if (access === 'moderator' && !caller.user.roles.includes('moderator'))
    throw commonErrors.forbidden()
  return caller
}

/** Answers 503 when a frozen dependency would otherwise leave the client waiting. */
function setResponseDeadline(response: Response): void {
  const timer = setTimeout(() => {
    if (!response.headersSent) response.status(503).json(commonErrors.unavailable().toBody())
  }, RESPONSE_DEADLINE_MS)
  response.on('close', () => clearTimeout(timer))
}

function compileSchemas({ params, query, response }: Route): CompiledSchemas {
  return {
    params: params && z.compile(params),
    query: query && z.compile(query),
    response: response && z.compile(response)
  }
}

export function mountRoute(router: Router, serverContext: Context, route: Route): void {
  const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1')
  let schemas: CompiledSchemas | undefined

  router[route.method](expressPath, ...getMiddleware(route), async (request, response) => {
    // An upload's duration depends on the phone's connection.
    if (route.bodyFormat !== 'multipart') setResponseDeadline(response)
    const publicUrl = serverContext.getPublicUrl(request.headers.host)
    const { user, workspaceRoles } = await authorize(serverContext, route.access, request)
    const callerRoles = route.method === 'get' ? workspaceRoles : undefined
    const context = { ...serverContext, publicUrl, callerRoles }
    schemas ??= compileSchemas(route)
    const params = schemas.params?.safeParse(request.params)
    if (params && !params.success) throw commonErrors.not_found()
    const query = schemas.query && parseInput(schemas.query, request.query)
    const body = route.body && !route.bodyFormat && parseInput(route.body, request.body ?? {})

    const input = { context, user, params: params?.data, query, body, request, response }
    const result = await route.handle(input)
    if (route.responseContentType || response.headersSent) return
    response.json(schemas.response?.parse(result) ?? {})
  })
}
