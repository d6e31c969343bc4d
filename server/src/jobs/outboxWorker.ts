import type { Context } from '../context.ts'
import { runInTransaction } from '../database/transaction.ts'
import { HOUR_MS, MINUTE_MS } from '../rules/calendar.ts'
import type { OutboxTask } from './outbox.ts'

const POLL_INTERVAL_MS = 1000
const BATCH_SIZE = 10
const CLAIM_DURATION_MS = 2 * MINUTE_MS
// With the backoff below, a task is retried for about three days.
const MAX_ATTEMPT_COUNT = 80

type OutboxRow = { id: string; payload: string; attemptCount: number }

export type OutboxWorker = {
  start: () => void
  /** Checks for due rows now rather than at the next poll. Does nothing before `start`. */
  wake: () => void
  /** Runs every due row, including those that running tasks enqueue. */
  drain: () => Promise<void>
  stop: () => Promise<void>
}

function claimRows(context: Context, task: OutboxTask): Promise<OutboxRow[]> {
  return runInTransaction(context, async ({ db, clock }) => {
    const rows = await db.selectAll<OutboxRow>(
      `SELECT id, payload, attempt_count FROM outbox WHERE task_name = ? AND run_at <= ?
       ORDER BY run_at, id LIMIT ? FOR UPDATE SKIP LOCKED`,
      [task.name, clock.now(), BATCH_SIZE]
    )
    if (rows.length === 0) return rows
    await db.execute(
      'UPDATE outbox SET run_at = ?, attempt_count = attempt_count + 1 WHERE id IN (?)',
      [new Date(clock.now().getTime() + CLAIM_DURATION_MS), rows.map(({ id }) => id)]
    )
    return rows
  })
}

async function runRow(context: Context, task: OutboxTask, row: OutboxRow): Promise<void> {
  const { db, clock, logger } = context
  try {
    await task.run(context, JSON.parse(row.payload) as never)
  } catch (error) {
    const willRetry = row.attemptCount + 1 < MAX_ATTEMPT_COUNT
    logger.error({ err: error, taskName: task.name, willRetry }, 'Outbox task failed')
    if (willRetry) {
      const delayMs = Math.min(2000 * 2 ** row.attemptCount, HOUR_MS)
      const runAt = new Date(clock.now().getTime() + delayMs)
      await db.execute('UPDATE outbox SET run_at = ? WHERE id = ?', [runAt, row.id])
      return
    }
  }
  await db.execute('DELETE FROM outbox WHERE id = ?', [row.id])
}

/** Runs one loop per task name, so a slow SMTP server delays no assistant reply or push. */
export function createOutboxWorker(context: Context): OutboxWorker {
  const tasks = context.modules.flatMap((module) => module.outboxTasks ?? [])
  const loops = new Map<OutboxTask, Promise<void>>()
  let pollTimer: NodeJS.Timeout | undefined
  let wakeTimer: NodeJS.Timeout | undefined
  let isStopped = false

  async function runDueRows(task: OutboxTask): Promise<void> {
    while (!isStopped) {
      const rows = await claimRows(context, task)
      if (rows.length === 0) return
      await Promise.all(rows.map((row) => runRow(context, task, row)))
    }
  }

  function logFailure(error: unknown): void {
    context.logger.error({ err: error }, 'Outbox poll failed')
  }

  /** Returns the number of tasks that have due rows. */
  async function startLoops(): Promise<number> {
    const dueRows = await context.db.selectAll<{ taskName: string }>(
      'SELECT task_name FROM outbox GROUP BY task_name HAVING MIN(run_at) <= ?',
      [context.clock.now()]
    )
    const dueTasks = tasks.filter(({ name }) => dueRows.some((row) => row.taskName === name))
    for (const task of dueTasks.filter((dueTask) => !loops.has(dueTask))) {
      const loop = runDueRows(task).catch(logFailure)
      loops.set(
        task,
        loop.finally(() => loops.delete(task))
      )
    }
    return dueTasks.length
  }

  function wake(): void {
    if (!pollTimer || wakeTimer) return
    // The delay merges a burst of wake calls into one poll.
    wakeTimer = setTimeout(() => {
      wakeTimer = undefined
      startLoops().catch(logFailure)
    }, 25)
  }

  return {
    wake,
    start() {
      pollTimer = setInterval(wake, POLL_INTERVAL_MS)
    },
    async drain() {
      while ((await startLoops()) > 0 || loops.size > 0) await Promise.all(loops.values())
    },
    async stop() {
      isStopped = true
      clearInterval(pollTimer)
      clearTimeout(wakeTimer)
      pollTimer = undefined
      await Promise.all(loops.values())
    }
  }
}
