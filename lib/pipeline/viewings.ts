export function isUpcoming(instant: string): boolean {
  return Date.parse(instant) > Date.now()
}
