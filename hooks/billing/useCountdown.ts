import { useEffect, useState } from 'react'

/** Returns the milliseconds left until the timestamp `deadline`, updated every second. */
export function useCountdown(deadline: number): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return Math.max(0, deadline - now)
}
