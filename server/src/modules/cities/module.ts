import { createLineInput } from '../../http/fields.ts'
import { createPageSchema, pageQuery } from '../../http/pagination.ts'
import { defineRoute } from '../../http/route.ts'
import type { Module } from '../../module.ts'
import { citySchema, searchCities } from './service.ts'

const routes = [
  defineRoute({
    method: 'get',
    path: '/cities',
    summary: 'Cities and municipalities that match the text; without text, the usual choices',
    access: 'public',
    query: pageQuery.extend({ query: createLineInput(100).default('') }),
    response: createPageSchema(citySchema),
    handle: ({ context, query }) => searchCities(context, query)
  })
]

export const citiesModule: Module = { name: 'cities', routes }
