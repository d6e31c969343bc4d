import type { Context } from '../context.ts'
import { Database, getErrorCode, withConnection } from './database.ts'

const MAX_ATTEMPT_COUNT = 5

async function runOnce<C extends Context, Result>(
  context: C,
  work: (transaction: C) => Promise<Result>
): Promise<Result> {
  const commitCallbacks: (() => void)[] = []
  const result = await withConnection(context.pool, async (connection) => {
    const db = new Database((options) => connection.query(options))
    try {
      await connection.beginTransaction()
      const workResult = await work({ ...context, db, commitCallbacks })
      await connection.commit()
      return workResult
    } catch (error) {
      await connection.rollback().catch(() => connection.destroy())
      throw error
    }
  })
  for (const callback of commitCallbacks) callback()
  return result
}

/**
 * Runs `work` with a context whose `db` is one transaction; a nested call joins the outer one.
 * A deadlock reruns `work`, so effects outside the database belong in `runAfterCommit`.
 */
export async function runInTransaction<C extends Context, Result>(
  context: C,
  work: (transaction: C) => Promise<Result>
): Promise<Result> {
  if (context.commitCallbacks) return work(context)
  for (let attempt = 1; ; attempt++) {
    try {
      return await runOnce(context, work)
    } catch (error) {
      if (getErrorCode(error) !== 'ER_LOCK_DEADLOCK' || attempt === MAX_ATTEMPT_COUNT) throw error
    }
  }
}

/** Runs `callback` once the current transaction commits, or at once outside a transaction. */
export function runAfterCommit(context: Context, callback: () => void): void {
  if (context.commitCallbacks) context.commitCallbacks.push(callback)
  else callback()
}
