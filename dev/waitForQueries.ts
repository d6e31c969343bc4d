import { queryClient } from '@/lib/api/queryClient'

const POLL_INTERVAL_MS = 30

/** Resolves once no query is loading at two polls in a row, since a result can start a query. */
export async function waitForQueries(): Promise<void> {
  let idlePollCount = 0
  while (idlePollCount < 2) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
    idlePollCount = queryClient.isFetching() > 0 ? 0 : idlePollCount + 1
  }
}
