import { fileURLToPath } from 'node:url'

import { Eta } from 'eta'
import type { Response } from 'express'

import type { Context } from '../context.ts'

export const VIEWS_DIRECTORY = fileURLToPath(new URL('../../views', import.meta.url))

const templates = new Eta({ views: VIEWS_DIRECTORY, autoEscape: true, cache: true })

/** Renders `views/<viewName>.eta`. Its `<%= %>` tags escape their values. */
export function sendPage(
  { config }: Context,
  response: Response,
  viewName: string,
  values: object = {}
): void {
  const operator = { name: config.OPERATOR_NAME, email: config.OPERATOR_EMAIL }
  response.type('html').send(templates.render(viewName, { ...values, operator }))
}
