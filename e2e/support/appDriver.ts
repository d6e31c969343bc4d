import { fileURLToPath } from 'node:url'

import { AxeBuilder } from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'

import { seedSampleContent } from '../../server/dev/seed/sampleContent.ts'
import { ensureTestLogins, type TestLogins } from '../../server/dev/testLogins.ts'
import { getUser } from '../../server/src/modules/accounts/service.ts'
import { createSession } from '../../server/src/modules/accounts/sessions.ts'
import type { LaunchedServer } from '../../server/test/support/launchServer.ts'

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../build/screenshots', import.meta.url))

// Lets images decode and toasts finish sliding in.
const DEFAULT_SETTLE_MS = 600

type OpenOptions = {
  /** Omit it to start signed out. */
  user?: { id: string }
  mode?: 'renting' | 'managing'
  /** An app path to open, such as `/bills/{id}`. */
  link?: string
  deny?: ('camera' | 'notifications' | 'photos')[]
}

export type AppDriver = {
  /** Starts the app as a fresh install. */
  open: (options?: OpenOptions) => Promise<void>
  /** Starts the app again with its storage intact. */
  restart: () => Promise<void>
  /** Shows a screen or tab with an empty query cache. Needs an earlier `open`; keeps the drafts. */
  openScreen: (name: string, options?: { user?: { id: string }; params?: object }) => Promise<void>
  /** Adds the sample content and returns the test logins. */
  seed: () => Promise<TestLogins>
  /** Presses the visible button, tab or other control whose accessible name contains `name`. */
  press: (name: string | RegExp) => Promise<void>
  fill: (label: string, text: string) => Promise<void>
  /** Chooses YYYY-MM-DD or HH:mm in the open date picker. */
  pickDate: (value: string) => Promise<void>
  expectText: (text: string | RegExp) => Promise<void>
  /** Waits until no query is loading. */
  waitForQueries: () => Promise<void>
  setOffline: (isOffline: boolean) => Promise<void>
  setTextScale: (scale: number) => Promise<void>
  /** Waits `settleMs`, saves a screenshot, and fails on a serious accessibility violation. */
  capture: (name: string, settleMs?: number) => Promise<void>
}

type DriverInput = { page: Page; server: LaunchedServer; previewUrl: string; language: string }

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const

async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  // An open sheet covers the screen, and the last one covers the others.
  const dialog = page.getByRole('dialog').last()
  const findControls = (exact: boolean, scope: Pick<Page, 'getByRole'>) =>
    CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact })).reduce((all, next) =>
      all.or(next)
    )
  await expect(async () => {
    const scope = (await dialog.count()) > 0 ? dialog : page
    const exactMatches = findControls(true, scope)
    const matches = (await exactMatches.count()) > 0 ? exactMatches : findControls(false, scope)
    await matches.first().click({ timeout: 5000 })
  }).toPass({ timeout: 20_000 })
}

async function captureScreen(page: Page, name: string, settleMs: number): Promise<void> {
  await page.waitForTimeout(settleMs)
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${test.info().project.name}/${name}.png` })
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    // Keyboard focus on scroll views applies to browsers only.
    .disableRules('scrollable-region-focusable')
    .analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`)
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([])
}

export async function createAppDriver({
  page,
  server,
  previewUrl,
  language
}: DriverInput): Promise<AppDriver> {
  const devTools = await page.context().newCDPSession(page)
  const insets =
    page.viewportSize()?.width === 320 ? { top: 20, bottom: 0 } : { top: 47, bottom: 28 }
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets })
  const appUrl = `${previewUrl}/?apiPort=${new URL(server.url).port}`

  async function createStoredSession(userId: string, preferredMode: OpenOptions['mode']) {
    const token = await createSession(server.context, userId)
    // As in a response, `createdAt` must be a string.
    const user = JSON.parse(JSON.stringify(await getUser(server.context, userId)))
    return { token, user, preferredMode }
  }

  return {
    async open({ user, mode = 'renting', link = '', deny = [] } = {}) {
      const session = user && (await createStoredSession(user.id, mode))
      await page.goto(`${previewUrl}/preview.css`)
      await page.evaluate(
        (states) => {
          localStorage.clear()
          for (const [name, state] of Object.entries(states)) {
            localStorage.setItem(`pugad.${name}`, JSON.stringify({ state, version: 1 }))
          }
        },
        { session: session ?? {}, language: { setting: language } }
      )
      await page.goto(`${appUrl}&${new URLSearchParams({ link, deny: deny.join() })}`)
    },
    async restart() {
      await page.goto(appUrl)
    },
    async openScreen(name, { user, params } = {}) {
      // The app draws nothing until its stores have loaded.
      await page.getByRole('button').first().waitFor()
      // A user without a workspace is renting whatever the preferred mode.
      const session = user && (await createStoredSession(user.id, 'managing'))
      await page.evaluate((request) => window.preview.openScreen(request), {
        name,
        params,
        session
      })
    },
    async seed() {
      await seedSampleContent(server.context)
      return ensureTestLogins(server.context)
    },
    press: (name) => pressControl(page, name),
    fill: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    async pickDate(value) {
      await page.getByTestId('date-picker').fill(value)
      await page.getByRole('dialog').last().getByRole('button').last().click()
    },
    expectText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    waitForQueries: () => page.evaluate(() => window.preview.waitForQueries()),
    async setOffline(isOffline) {
      await page.context().setOffline(isOffline)
    },
    async setTextScale(scale) {
      await page.evaluate((scale) => window.preview.setTextScale(scale), scale)
    },
    capture: (name, settleMs = DEFAULT_SETTLE_MS) => captureScreen(page, name, settleMs)
  }
}
