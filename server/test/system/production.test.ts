import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { expect, inject, test } from 'vitest'

import { MANILA_CODE, SAMPLE_PHOTO_PATH } from '../support/properties.ts'
import { getFreePort, startInstance, startMysql } from './services.ts'

const run = promisify(execFile)
const cwd = inject('releaseDirectory')
const password = 'a long password'

const mysql = await startMysql()
const mysqlOptions = ['--no-defaults', '--host=127.0.0.1', `--port=${mysql.port}`, '--user=root']
await run('mysql', [...mysqlOptions, '--execute=CREATE DATABASE pugad'])

const settings = {
  ...mysql.environment,
  SMTP_URL: `smtp://127.0.0.1:${await getFreePort()}`,
  PAYMENT_GATEWAY_URL: `http://127.0.0.1:${await getFreePort()}`,
  PAYMENT_GATEWAY_API_KEY: 'test-key',
  PAYMENT_WEBHOOK_SECRET: `whsec_${btoa('a test secret of 24 bytes')}`
}
const [instance, secondInstance] = await Promise.all([
  startInstance(settings),
  startInstance(settings)
])

async function runOperatorCommand(...commandArguments) {
  const { stdout } = await run('npm', ['run', '--silent', 'admin', '--', ...commandArguments], {
    cwd,
    env: { ...process.env, ...instance.env }
  })
  return JSON.parse(stdout)
}

async function signUp(identifier, role) {
  const { body } = await instance.api
    .post('/auth/sign-up', { name: 'Cora Reyes', identifier, password, role })
    .expect(200)
  return { ...body.user, api: instance.createClient(body) }
}

async function uploadPhoto({ api }, purpose) {
  const { body } = await api
    .post('/media')
    .field({ purpose })
    .attach('file', SAMPLE_PHOTO_PATH)
    .expect(200)
  return body.url
}

test('two instances that start together on an empty database both serve', async () => {
  const responses = await Promise.all(
    [instance, secondInstance].map(({ api }) => api.get('/cities', { query: 'QC' }))
  )

  expect(responses.map(({ body }) => body.items[0].name)).toEqual(['Quezon City', 'Quezon City'])
})

test('a listing goes from sign-up to a verified search result', async () => {
  const landlord = await signUp('cora@example.com', 'landlord')
  const moderator = await signUp('miguel@example.com', 'renter')
  await runOperatorCommand('grant-moderator', moderator.email)
  const { body: submission } = await landlord.api.post('/id-submissions', {
    frontUrl: await uploadPhoto(landlord, 'id_document'),
    selfieUrl: await uploadPhoto(landlord, 'id_document')
  })
  const { body: property } = await landlord.api.post(
    `/workspaces/${landlord.workspaces[0].id}/properties`,
    {
      ...{ title: 'Bedspace near UST', type: 'bed', pricePhp: 3800, address: 'Dapitan St' },
      ...{
        cityCode: MANILA_CODE,
        lat: 14.61,
        lng: 120.99,
        photos: [await uploadPhoto(landlord, 'property')]
      }
    }
  )
  await landlord.api.post(`/properties/${property.id}/publish`).expect(200)
  await moderator.api
    .post(`/moderation/id-submissions/${submission.id}/decision`, { approved: true })
    .expect(200)
  await moderator.api
    .post(`/moderation/properties/${property.id}/decision`, { approved: true })
    .expect(200)

  const { body } = await instance.api.get('/properties', {
    cityCode: MANILA_CODE,
    verifiedOnly: true
  })

  expect(body.items).toMatchObject([{ id: property.id, verified: true }])
  expect((await fetch(property.photos[0])).status).toBe(200)
})

test('the partner feed streams to its end', async () => {
  const { key } = await runOperatorCommand('issue-partner-key', 'Trovit')

  const response = await fetch(`${instance.url}/partner-feed.xml?key=${key}`)

  expect(await response.text()).toMatch(/<\/trovit>\s*$/)
})

test('there is no test login', async () => {
  const credentials = { identifier: 'moderator@pugad.test', password: 'pugad-dev-password' }

  expect((await instance.api.post('/auth/sign-in', credentials)).status).toBe(401)
})

test('an unsigned webhook is refused', async () => {
  const response = await instance.api.post('/webhooks/payment', {
    providerRef: 'A1',
    status: 'succeeded'
  })

  expect(response.status).toBe(401)
})

test.each(['/privacy', '/assets/site.css', '/assets/medium.ttf'])('%s is served', async (path) => {
  expect((await instance.api.get(path)).status).toBe(200)
})

test('the log holds no contact detail or password', async () => {
  await signUp('private@example.com', 'renter')
  await instance.api.post('/auth/reset', { identifier: 'private@example.com' })

  await expect
    .poll(() => instance.getOutput() + secondInstance.getOutput())
    .toContain('Outbox task failed')
  expect(instance.getOutput() + secondInstance.getOutput()).not.toMatch(/private@|a long password/)
})

test('a missing setting stops the process with its name', async () => {
  const env = { ...instance.env, PUBLIC_URL: '' }

  await expect(run('node', ['dist/main.js'], { cwd, env })).rejects.toMatchObject({
    stderr: 'Missing or invalid setting: PUBLIC_URL\n'
  })
})

test('a backup restores into a database that serves the same account', async () => {
  const { email } = await signUp('backup@example.com', 'renter')
  const connection = mysqlOptions.join(' ')
  await run('mysql', [...mysqlOptions, '--execute=CREATE DATABASE restored'])
  await run('sh', [
    '-c',
    `mysqldump ${connection} --single-transaction pugad | mysql ${connection} restored`
  ])

  const restored = await startInstance({
    ...settings,
    DATABASE_URL: settings.DATABASE_URL.replace(/pugad$/, 'restored')
  })

  expect((await restored.api.post('/auth/sign-in', { identifier: email, password })).status).toBe(
    200
  )
})
