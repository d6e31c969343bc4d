import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import tokens from '../constants/tokens.json'

const MAX_BUNDLE_BYTES = 6_500_000
const EXPECTED_FONT_COUNT = 4
// The tokens are upper case, so only NativeWind's compiled styles contain this spelling.
const COMPILED_COLOR = tokens.colors.accent.toLowerCase()

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>
}

function checkPlatform(platform: string): void {
  const outputDirectory = `build/${platform}`
  execSync(`expo export --platform ${platform} --source-maps --output-dir ${outputDirectory}`, {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit']
  })
  const metadata: ExportMetadata = JSON.parse(
    readFileSync(`${outputDirectory}/metadata.json`, 'utf8')
  )
  const { bundle, assets } = metadata.fileMetadata[platform] ?? { bundle: '', assets: [] }
  const bundlePath = `${outputDirectory}/${bundle}`
  const bytecode = readFileSync(bundlePath)
  const size = bytecode.length
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const developmentSources = sources.filter((path) => /^\/?(server\/)?(dev|test|e2e)\//.test(path))
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length

  console.log(`${platform}: ${size} bytes of Hermes bytecode, ${fontCount} fonts`)
  if (!sources.some((path) => /^\/?app\/App\.tsx$/.test(path))) {
    throw new Error(`The ${platform} source map has no project-relative path for app/App.tsx`)
  }
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`)
  if (!bytecode.includes(COMPILED_COLOR))
    throw new Error(`The ${platform} bundle has no compiled styles`)
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`)
  if (fontCount !== EXPECTED_FONT_COUNT)
    throw new Error(`The ${platform} bundle should have ${EXPECTED_FONT_COUNT} fonts`)
}

checkPlatform('ios')
checkPlatform('android')
