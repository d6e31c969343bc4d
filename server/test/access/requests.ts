import openApiDocument from '../../openapi.json' with { type: 'json' }
import { renderPdf } from '../../src/documents/pdf.ts'
import { SAMPLE_PHOTO_PATH } from '../support/properties.ts'

const UPLOADS = {
  photo: SAMPLE_PHOTO_PATH,
  pdf: await renderPdf('Lease', (document) => document.text('Terms'))
}

/** Every operation of the OpenAPI file, those without path parameters first. */
export const OPERATIONS = Object.entries(openApiDocument.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`
    }))
  )
  .sort((first, second) => Number(first.name.includes('{')) - Number(second.name.includes('{')))

export function findOperation(request) {
  return OPERATIONS.find(({ name }) =>
    new RegExp(`^${name.replace(/\{\w+\}/g, '[^/]+')}$`).test(request)
  )
}

async function resolveValue(world, value) {
  if (typeof value !== 'string' || !value.startsWith('$')) return value
  const [recordName, field = 'id'] = value.slice(1).split('.')
  return (await world(recordName))[field]
}

/** Replaces each `$record` reference in `input` with its value in `world`. */
export async function resolveInput(world, { $requires, ...input } = {}) {
  if ($requires) await world($requires)
  for (const name of Object.keys(input)) input[name] = await resolveValue(world, input[name])
  return input
}

export async function resolveRequest(world, request, input) {
  const [method, pathTemplate] = request.split(' ')
  const segments = []
  for (const segment of pathTemplate.split('/')) segments.push(await resolveValue(world, segment))
  return {
    method: method.toLowerCase(),
    path: segments.join('/'),
    input: await resolveInput(world, input)
  }
}

export function sendRequest({ api }, { method, path, input: { $upload, ...input } }) {
  if (!$upload) return api[method](path, input)
  return api.post(path).field(input).attach('file', UPLOADS[$upload], `upload.${$upload}`)
}
