import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig
} from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import type { Module } from '../module.ts'
import { listErrorCodes } from './errors.ts'
import type { Access, Route } from './route.ts'

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
  moderator: [{ session: ['moderator'] }]
}

function describeRoute(route: Route, tag: string, errorSchema: z.ZodType): RouteConfig {
  const { method, path, summary, params, query, body, response, responseContentType } = route
  const bodyType = route.bodyFormat === 'multipart' ? 'multipart/form-data' : 'application/json'
  return {
    method,
    path,
    summary,
    tags: [tag],
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } }
    },
    responses: {
      200: {
        description: 'Success',
        content: responseContentType
          ? { [responseContentType]: { schema: { type: 'string' } } }
          : { 'application/json': { schema: response ?? z.object({}) } }
      },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } }
    }
  }
}

export function createOpenApiDocument(modules: readonly Module[]): object {
  const errorSchema = z
    .object({
      code: z.enum(listErrorCodes()).meta({ id: 'ErrorCode' }),
      message: z.string(),
      fieldErrors: z.record(z.string(), z.string()).optional(),
      fieldCodes: z.record(z.string(), z.string()).optional()
    })
    .meta({ id: 'Error' })

  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' })
  for (const { name, routes = [] } of modules) {
    for (const route of routes) registry.registerPath(describeRoute(route, name, errorSchema))
  }
  const socketSchemas = modules.flatMap(({ socketEvents = [], socketPayloads = [] }) => [
    ...socketEvents.flatMap(({ payload, response }) => (response ? [payload, response] : payload)),
    ...socketPayloads
  ])

  return new OpenApiGeneratorV31([...registry.definitions, ...socketSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pugad API', version: '1.1.0' }
  })
}
