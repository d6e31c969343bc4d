import { writeFile } from 'node:fs/promises'

import { createOpenApiDocument } from '../src/http/openapi.ts'
import { modules } from '../src/modules/index.ts'

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url)
await writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(modules), null, 2)}\n`)
