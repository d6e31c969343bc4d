import { Cron } from 'croner'

import type { Context } from '../context.ts'
import { TIME_ZONE } from '../rules/calendar.ts'

/** A job must be idempotent: every instance runs it, at start-up and then on `cron`. */
export type Job = { name: string; cron: string; run: (context: Context) => Promise<void> }

export type Scheduler = { start: () => void; stop: () => Promise<void> }

export function createScheduler(context: Context): Scheduler {
  const timers: Cron[] = []
  const activeRuns = new Map<Job, Promise<unknown>>()

  function runJob(job: Job): void {
    if (activeRuns.has(job)) return
    const run = job
      .run(context)
      .catch((error) => context.logger.error({ err: error, jobName: job.name }, 'Job failed'))
      .finally(() => activeRuns.delete(job))
    activeRuns.set(job, run)
  }

  return {
    start() {
      for (const job of context.modules.flatMap((module) => module.jobs ?? [])) {
        timers.push(new Cron(job.cron, { timezone: TIME_ZONE }, () => runJob(job)))
        runJob(job)
      }
    },
    async stop() {
      for (const timer of timers) timer.stop()
      await Promise.all(activeRuns.values())
    }
  }
}
