import { writeFile } from 'node:fs/promises'

import { createOpenApiDocument } from '../src/http/openapi.ts'
import { modules } from '../src/modules/index.ts'

type SchemaNode = { allOf?: { $ref?: string; type?: string[] }[] } | null

/** The generator writes a nullable reference as an intersection, which no null satisfies. */
function rewriteNullableReference(_key: string, node: SchemaNode): unknown {
  const [reference, modifier] = node?.allOf ?? []
  const isNullableReference = reference?.$ref && modifier?.type?.includes('null')
  return isNullableReference ? { anyOf: [reference, { type: 'null' }] } : node
}

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url)
await writeFile(
  outputPath,
  `${JSON.stringify(createOpenApiDocument(modules), rewriteNullableReference, 2)}\n`
)
