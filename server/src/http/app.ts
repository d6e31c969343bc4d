import { randomUUID } from 'node:crypto'

import express, {
  Router,
  type Express,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response
} from 'express'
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
    response.setHeader('X-Content-Type-Options', 'nosniff')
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

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]
}

/** Keeps one router per first path segment, so that a request is matched against few routes. */
function createApiRouter(context: Context): RequestHandler {
  const routes = context.modules.flatMap((module) => module.routes ?? [])
  // Routes without parameters come first: `/properties/markers` must precede `/properties/{id}`.
  routes.sort((first, second) => Number(Boolean(first.params)) - Number(Boolean(second.params)))
  const routers = new Map<string | undefined, Router>()
  for (const route of routes) {
    const router = routers.get(getFirstSegment(route.path)) ?? Router()
    routers.set(getFirstSegment(route.path), router)
    mountRoute(router, context, route)
  }
  return (request, response, next) => {
    const router = routers.get(getFirstSegment(request.path))
    return router ? router(request, response, next) : next()
  }
}

export function createApp(context: Context, middleware: RequestHandler[]): Express {
  const app = express()
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT)
  app.set('etag', false)
  app.disable('x-powered-by')
  app.use(createRequestLogger(context.logger), ...middleware)

  app.use(createApiRouter(context))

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
