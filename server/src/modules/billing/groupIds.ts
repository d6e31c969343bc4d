/** Groups the ids of `[id, value]` pairs by value, so that each value takes one UPDATE. */
export function groupIdsByValue<Value>(pairs: [string, Value][]): Map<Value, string[]> {
  const idsByValue = new Map<Value, string[]>()
  for (const [id, value] of pairs) {
    const ids = idsByValue.get(value)
    if (ids) ids.push(id)
    else idsByValue.set(value, [id])
  }
  return idsByValue
}
