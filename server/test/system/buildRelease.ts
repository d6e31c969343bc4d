import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

/** Builds the committed server in a fresh clone, and strips everything but production files. */
export default function buildRelease(project) {
  const cloneDirectory = mkdtempSync(join(tmpdir(), 'pugad-release-'))
  const serverDirectory = join(cloneDirectory, 'server')
  execFileSync('git', [
    'clone',
    '--quiet',
    fileURLToPath(new URL('../../..', import.meta.url)),
    cloneDirectory
  ])
  for (const command of ['ci --include=dev --prefer-offline', 'run build', 'prune --omit=dev']) {
    execFileSync('npm', command.split(' '), { cwd: serverDirectory, stdio: 'pipe' })
  }
  for (const name of ['dev', 'test', 'bench'])
    rmSync(join(serverDirectory, name), { recursive: true })

  project.provide('releaseDirectory', serverDirectory)
  return () => rmSync(cloneDirectory, { recursive: true })
}
