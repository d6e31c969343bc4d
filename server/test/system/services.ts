import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { userInfo } from 'node:os'
import { join } from 'node:path'

import { S3 } from '@aws-sdk/client-s3'
import getPort, { portNumbers } from 'get-port'
import { inject } from 'vitest'

import { createApiClient } from '../support/apiClient.ts'
import { createTemporaryDirectory, startProcess, waitUntilSucceeds } from './processes.ts'

const S3_CREDENTIALS = { accessKeyId: 'pugad-test', secretAccessKey: 'pugad-test-secret' }

/** Uses ports below the ephemeral range, so no outgoing connection takes one during a restart. */
export function getFreePort() {
  const firstPort = 20_000 + Number(process.env.VITEST_POOL_ID) * 500
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + 499) })
}

export async function startMysql() {
  const port = await getFreePort()
  const directory = createTemporaryDirectory()
  const options = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${directory}`]
  execFileSync('mysqld', [...options, '--initialize-insecure'], { stdio: 'pipe' })
  const listenOptions = [
    '--bind-address=127.0.0.1',
    `--port=${port}`,
    `--socket=${directory}.sock`,
    '--mysqlx=OFF'
  ]
  const mysql = await startProcess('mysqld', [...options, ...listenOptions], { port })
  return { ...mysql, port, environment: { DATABASE_URL: `mysql://root@127.0.0.1:${port}/pugad` } }
}

export async function startRedis() {
  const port = await getFreePort()
  const redis = await startProcess(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    {
      port,
      cwd: createTemporaryDirectory()
    }
  )
  return { ...redis, environment: { REDIS_URL: `redis://127.0.0.1:${port}` } }
}

export async function startSeaweedFs() {
  const directory = createTemporaryDirectory()
  const credentials = [
    { accessKey: S3_CREDENTIALS.accessKeyId, secretKey: S3_CREDENTIALS.secretAccessKey }
  ]
  const identities = [{ name: 'pugad', credentials, actions: ['Admin', 'Read', 'Write'] }]
  writeFileSync(join(directory, 's3.json'), JSON.stringify({ identities }))

  const port = await getFreePort()
  const options = [
    `-s3.port=${port}`,
    '-s3.port.iceberg=0',
    '-s3.config=s3.json',
    '-master.telemetry=false'
  ]
  for (const name of ['master', 'volume', 'filer'])
    options.push(`-${name}.port=${await getFreePort()}`)
  for (const name of ['master', 'volume', 'filer', 's3'])
    options.push(`-${name}.port.grpc=${await getFreePort()}`)
  const storage = ['-dir=.', '-volume.max=40', '-master.volumeSizeLimitMB=16']
  const weed = await startProcess(
    'weed',
    ['server', '-s3', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', ...storage, ...options],
    {
      port,
      cwd: directory
    }
  )

  const endpoint = `http://127.0.0.1:${port}`
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    credentials: S3_CREDENTIALS,
    forcePathStyle: true
  })
  for (const Bucket of ['pugad-public', 'pugad-private']) {
    await waitUntilSucceeds(() => client.createBucket({ Bucket }))
  }
  const environment = {
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey
  }
  return { ...weed, environment }
}

/** Starts the built production entry point with only `settings` in its environment. */
export async function startInstance(settings) {
  const port = await getFreePort()
  const url = `http://127.0.0.1:${port}`
  const env = {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    OPERATOR_EMAIL: 'support@pugad.test',
    MEDIA_DIRECTORY: createTemporaryDirectory(),
    ...settings
  }
  const instance = await startProcess('node', ['--max-old-space-size=512', 'dist/main.js'], {
    port,
    env,
    cwd: inject('releaseDirectory')
  })
  const createClient = (user) => createApiClient(() => url, user?.token)
  return { ...instance, url, port, env, createClient, api: createClient() }
}
