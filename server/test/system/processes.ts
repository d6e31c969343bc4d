import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { afterAll, vi } from 'vitest'

const children = []
const rootDirectory = mkdtempSync(join(tmpdir(), 'pugad-system-'))

afterAll(async () => {
  await Promise.all(children.map((child) => stopChild(child, 'SIGKILL')))
  rmSync(rootDirectory, { recursive: true })
})

async function stopChild(child, signal) {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal)
    await once(child, 'exit')
  }
  return child.exitCode
}

export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, 'data-'))
}

export function waitUntilSucceeds(attempt) {
  return vi.waitFor(attempt, { timeout: 90_000, interval: 100 })
}

/** Starts a program that listens on a loopback `port`. It can be stopped and started again. */
export async function startProcess(command, commandArguments, { port, ...spawnOptions }) {
  let child
  let output = ''

  async function start() {
    child = spawn(command, commandArguments, spawnOptions)
    children.push(child)
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += chunk))
    await once(child, 'spawn')
    await waitUntilSucceeds(async () => {
      const socket = connect(port, '127.0.0.1')
      await once(socket, 'connect').finally(() => socket.destroy())
    }).catch(() => {
      throw new Error(`${command} did not listen on port ${port}:\n${output.slice(-2000)}`)
    })
  }

  await start()
  return {
    start,
    stop: (signal = 'SIGKILL') => stopChild(child, signal),
    sendSignal: (signal) => child.kill(signal),
    getOutput: () => output
  }
}
