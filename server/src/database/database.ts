import mysql, {
  type FieldPacket,
  type Pool,
  type PoolConnection,
  type QueryOptions,
  type QueryResult,
  type ResultSetHeader,
  type RowDataPacket
} from 'mysql2/promise'

/** An array expands to a list for `IN (?)`, and an array of arrays to rows for `VALUES ?`. */
export type SqlValue = string | number | boolean | Date | Buffer | null | readonly SqlValue[]

type RunQuery = <Result extends QueryResult>(
  options: QueryOptions
) => Promise<[Result, FieldPacket[]]>

// The answers of a primary that a failover made read-only.
const READ_ONLY_CODES = new Set<unknown>([
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION',
  'ER_READ_ONLY_MODE'
])

const camelCaseNames = new Map<string, string>()

function toCamelCase(columnName: string): string {
  let name = camelCaseNames.get(columnName)
  if (name === undefined) {
    name = columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())
    camelCaseNames.set(columnName, name)
  }
  return name
}

function mapRows<Row>(rows: unknown[][], fields: FieldPacket[]): Row[] {
  const columns = fields.map(({ name }, index) => ({
    index,
    name: toCamelCase(name),
    isBoolean: name.startsWith('is_') || name.startsWith('has_')
  }))
  return rows.map((values) => {
    const row: Record<string, unknown> = {}
    for (const { index, name, isBoolean } of columns) {
      row[name] = isBoolean ? Boolean(values[index]) : values[index]
    }
    return row as Row
  })
}

/**
 * Runs plain SQL on the pool or on one transaction's connection. Result keys are camelCase, and
 * columns named `is_*` or `has_*` are booleans.
 */
export class Database {
  constructor(private readonly runQuery: RunQuery) {}

  async selectAll<Row>(sql: string, values: readonly SqlValue[] = []): Promise<Row[]> {
    const [rows, fields] = await this.runQuery<RowDataPacket[][]>({
      sql,
      values: [...values],
      rowsAsArray: true
    })
    return mapRows<Row>(rows, fields)
  }

  async selectOne<Row>(sql: string, values: readonly SqlValue[] = []): Promise<Row | undefined> {
    const [row] = await this.selectAll<Row>(sql, values)
    return row
  }

  /** Returns the number of rows that the statement matched. */
  async execute(sql: string, values: readonly SqlValue[] = []): Promise<number> {
    const [result] = await this.runQuery<ResultSetHeader>({ sql, values: [...values] })
    return result.affectedRows
  }
}

/** Lends `work` a connection. One to a read-only server is closed, so the pool connects anew. */
export async function withConnection<Result>(
  pool: Pool,
  work: (connection: PoolConnection) => Promise<Result>
): Promise<Result> {
  const connection = await pool.getConnection()
  try {
    return await work(connection)
  } catch (error) {
    if (READ_ONLY_CODES.has(getErrorCode(error))) connection.destroy()
    throw error
  } finally {
    connection.release()
  }
}

/**
 * Does not call `pool.query`. V8 allocates that method's callback in the old generation, where it
 * keeps each request's objects alive until a full collection, at a quarter of the server's CPU.
 */
export function createPoolDatabase(pool: Pool): Database {
  return new Database((options) => withConnection(pool, (connection) => connection.query(options)))
}

export function createPool(databaseUrl: string): Pool {
  const pool = mysql.createPool({
    uri: databaseUrl,
    charset: 'UTF8MB4_UNICODE_520_CI',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    connectionLimit: 20,
    connectTimeout: 5000,
    // Capturing a stack trace for each query costs more than a primary key lookup.
    trace: false
  })
  pool.pool.on('connection', (connection) => {
    connection.query("SET time_zone = '+00:00', innodb_lock_wait_timeout = 10")
    // A read that follows a row lock must see what the previous lock holder committed.
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED')
  })
  return pool
}

export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY'
}

/** Returns a LIKE pattern that matches any value containing `text` literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`
}
