import { serializeCache } from '@/lib/api/queryClient'

function serializeQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries
}

function createQuery(queryHash, dataUpdatedAt, length) {
  return { queryHash, state: { dataUpdatedAt, data: 'x'.repeat(length) } }
}

test('the oldest queries are dropped past the size cap', () => {
  const queries = serializeQueries([createQuery('old', 1, 400_000), createQuery('new', 2, 400_000)])

  expect(queries.map(({ queryHash }) => queryHash)).toEqual(['new'])
})

test('a query whose refetch failed is stored with its last data', () => {
  const [query] = serializeQueries([{ state: { status: 'error', error: {}, data: [1] } }])

  expect(query.state).toMatchObject({ status: 'success', error: null, data: [1] })
})
