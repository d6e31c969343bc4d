import type { Request, Response } from 'express'
import type { z } from 'zod'

import type { Context, SessionUser } from '../context.ts'

/**
 * Who may call a route. `optional` identifies the caller when a token is sent. Workspace roles
 * and record ownership are checked by the service.
 */
export type Access = 'public' | 'optional' | 'user' | 'moderator'

type Caller = {
  public: undefined
  optional: SessionUser | undefined
  user: SessionUser
  moderator: SessionUser
}

export type RouteInput<Who extends Access, Params, Query, Body> = {
  context: Context
  user: Caller[Who]
  params: Params
  query: Query
  body: Body
  request: Request
  response: Response
}

type RouteDefinition<Who extends Access, Params, Query, Body, Result> = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** OpenAPI syntax: `/properties/{id}`. */
  path: string
  summary: string
  access: Who
  params?: z.ZodObject & z.ZodType<Params>
  query?: z.ZodObject & z.ZodType<Query>
  body?: z.ZodType<Body>
  /**
   * Defaults to JSON. With another value `body` only documents the request and the handler reads
   * `request` itself; `raw` leaves a Buffer in `request.body`.
   */
  bodyFormat?: 'multipart' | 'raw'
  /** The JSON response. Fields that the schema does not name are dropped. */
  response?: z.ZodType<Result>
  /** For a handler that writes `response` itself, such as a page or a file. */
  responseContentType?: string
  handle: (input: RouteInput<Who, Params, Query, Body>) => Promise<NoInfer<Result>>
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>

/** One definition drives validation, the handler's types and the OpenAPI file. */
export function defineRoute<Who extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<Who, Params, Query, Body, Result>
): Route {
  return definition as unknown as Route
}
