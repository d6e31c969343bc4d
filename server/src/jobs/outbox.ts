import type { Context } from '../context.ts'
import { createId } from '../database/ids.ts'
import { runAfterCommit } from '../database/transaction.ts'

/** Work that runs at least once after its transaction commits. A task that throws is retried. */
export type OutboxTask<Payload = never> = {
  name: string
  run: (context: Context, payload: Payload) => Promise<void>
}

/** `Payload` must survive a JSON round trip. List the task in its module's `outboxTasks`. */
export function defineOutboxTask<Payload>(
  name: string,
  run: OutboxTask<Payload>['run']
): OutboxTask<Payload> {
  return { name, run }
}

export async function enqueueTasks<Payload>(
  context: Context,
  task: OutboxTask<Payload>,
  payloads: Payload[]
): Promise<void> {
  if (payloads.length === 0) return
  const now = context.clock.now()
  await context.db.execute('INSERT INTO outbox (id, task_name, payload, run_at) VALUES ?', [
    payloads.map((payload) => [createId(), task.name, JSON.stringify(payload), now])
  ])
  runAfterCommit(context, context.wakeOutboxWorker)
}
