import { SIGN_IN_RESEND_DELAY_SECONDS } from '@smidge/core/api/sign-in'
import { useEffect, useState } from 'react'

/** Returns the seconds until another code may be requested, counted from the mount. */
export function useResendDelay(): number {
  const [remainingSeconds, setRemainingSeconds] = useState(SIGN_IN_RESEND_DELAY_SECONDS)

  useEffect(() => {
    // Timers stop while the user is in their mail app, so ticks cannot be counted.
    const deadlineMs = Date.now() + SIGN_IN_RESEND_DELAY_SECONDS * 1000
    const intervalId = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)))
    }, 500)
    return () => clearInterval(intervalId)
  }, [])

  return remainingSeconds
}
