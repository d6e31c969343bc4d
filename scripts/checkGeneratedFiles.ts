import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

const GENERATED_PATHS = ['server/openapi.json', 'lib/api/schema.generated.ts']

function readGeneratedFiles(): string[] {
  return GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'))
}

const previousContents = readGeneratedFiles()
execSync('npm run generate')
const currentContents = readGeneratedFiles()

const stalePaths = GENERATED_PATHS.filter(
  (_, index) => previousContents[index] !== currentContents[index]
)
if (stalePaths.length > 0) {
  console.error(
    `Regenerated ${stalePaths.join(' and ')} from the route schemas. Commit the result.`
  )
  process.exit(1)
}
