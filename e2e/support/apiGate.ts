import type { Page, Route } from '@playwright/test'

export type ApiGate = {
  /** Leaves each API request without a response until `fail`. */
  hold: () => Promise<void>
  /** Answers the held requests and later ones with 503. */
  fail: () => Promise<void>
  /** Lets requests reach the server again. */
  open: () => Promise<void>
}

export function createApiGate(page: Page, apiUrl: string): ApiGate {
  const pattern = `${apiUrl}/**`
  let heldRoutes: Route[] | undefined

  function failRequest(route: Route): Promise<void> {
    return route.fulfill({ status: 503, json: { code: 'unavailable' } })
  }

  return {
    async hold() {
      heldRoutes = []
      await page.route(pattern, (route) => heldRoutes?.push(route) ?? failRequest(route))
    },
    async fail() {
      const routes = heldRoutes ?? []
      heldRoutes = undefined
      await Promise.all(routes.map(failRequest))
    },
    open: () => page.unroute(pattern)
  }
}
