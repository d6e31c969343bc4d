import { randomUUID } from 'node:crypto'

import express, {
  type Express,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response
} from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'

import type { Context } from '../context.ts'
import { commonErrors } from './errors.ts'
import { mountRoute } from './mountRoute.ts'
import { toApiError } from './toApiError.ts'

/** Logs the route pattern and never the URL, whose path or query may hold a token. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID()
    const startTime = performance.now()
    response.setHeader('X-Request-Id', requestId)
    response.setHeader('Cache-Control', 'no-store')
    response.on('finish', () => {
      logger.info({
        requestId,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime)
      })
    })
    next()
  }
}

export function createApp(context: Context, middleware: RequestHandler[]): Express {
  const app = express()
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT)
  app.set('etag', false)
  app.use(
    createRequestLogger(context.logger),
    helmet({
      // Partner sites and link previews embed listing photos.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } }
    }),
    ...middleware
  )

  // Routes without parameters come first: `/properties/markers` must precede `/properties/{id}`.
  const routes = context.modules.flatMap((module) => module.routes ?? [])
  routes.sort((first, second) => Number(Boolean(first.params)) - Number(Boolean(second.params)))
  for (const route of routes) mountRoute(app, context, route)

  app.use(() => {
    throw commonErrors.not_found()
  })
  app.use((error: unknown, _request: Request, response: Response, next: NextFunction) => {
    const logger = context.logger.child({ requestId: response.getHeader('X-Request-Id') })
    const apiError = toApiError(error, logger)
    if (response.headersSent) return next(apiError)
    response.status(apiError.status).type('json').json(apiError.toBody())
  })
  return app
}
