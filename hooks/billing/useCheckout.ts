import { useEffect, useEffectEvent, useState } from 'react'

import { useTranslation } from 'react-i18next'

import { useApiWrite } from '@/hooks/common/useWrite'
import type { Schema } from '@/lib/api/types'
import { useDevice } from '@/lib/device/DeviceServices'
import { showErrorToast } from '@/lib/feedback'
import { createUserStore } from '@/lib/stores/persistence'
import { PAYMENT_WINDOW_MINUTES, type PaymentMethod } from '@/server/src/rules/billing'
import { MINUTE_MS } from '@/server/src/rules/calendar'

import { useCountdown } from './useCountdown'

const preferenceStore = createUserStore('payment-method', { method: 'qr' as PaymentMethod })

export type CheckoutState =
  | { phase: 'idle' | 'starting' | 'declined' | 'expired' }
  | { phase: 'refused'; errorCode: string }
  | { phase: 'waiting'; qrPayload: string | null; remainingMs: number }

type CheckoutFlow = {
  method: PaymentMethod
  state: CheckoutState
  selectMethod: (method: PaymentMethod) => void
  /** Starts or resumes a payment by the selected method, and opens the wallet if that is it. */
  startPayment: () => void
}

type Attempt = Schema<'Payment'> &
  Pick<Schema<'Checkout'>, 'qrPayload' | 'remainingMs'> & { deadline: number }

/** An open QR payment is not resumed here, since only a request returns its code. */
function resumeWalletPayment(payment: Schema<'Payment'> | undefined): Attempt | undefined {
  if (payment?.method !== 'wallet') return undefined
  const deadline = Date.parse(payment.expiresAt)
  return { ...payment, qrPayload: null, remainingMs: PAYMENT_WINDOW_MINUTES * MINUTE_MS, deadline }
}

/** Drives one visit to Pay. The outcome comes only from `bill`, which the caller keeps fresh. */
export function useCheckout(bill: Schema<'Bill'>): CheckoutFlow {
  const { t } = useTranslation('billing')
  const { openUrl } = useDevice()
  const openPayment = bill.payments.find(({ status }) => status === 'initiated')
  const [method, setMethod] = useState(openPayment?.method ?? preferenceStore.getState().method)
  const [attempt, setAttempt] = useState(() => resumeWalletPayment(openPayment))
  const [errorCode, setErrorCode] = useState<string>()
  const remainingMs = useCountdown(attempt?.deadline ?? 0)

  const createPayment = useApiWrite('post', '/bills/{id}/payments', {
    onStart: () => setErrorCode(undefined),
    onSuccess: (checkout) => {
      setAttempt({ ...checkout, deadline: Date.now() + checkout.remainingMs })
      preferenceStore.setState({ method: checkout.method })
      if (!checkout.walletUrl) return
      openUrl(checkout.walletUrl).catch(() => showErrorToast(t('pay.walletFailed')))
    },
    onError: ({ code }) => {
      setErrorCode(code)
      return true
    }
  })

  function startPayment(chosenMethod: PaymentMethod): void {
    void createPayment.run({ params: { id: bill.id }, body: { method: chosenMethod } })
  }

  function selectMethod(chosenMethod: PaymentMethod): void {
    setMethod(chosenMethod)
    setErrorCode(undefined)
  }

  // The wallet waits for a press, because starting it leaves the app.
  const showQrCode = useEffectEvent(() => startPayment('qr'))
  useEffect(() => {
    if (method === 'qr') showQrCode()
  }, [method])

  function getState(): CheckoutState {
    if (createPayment.isPending) return { phase: 'starting' }
    if (errorCode) return { phase: 'refused', errorCode }
    if (attempt?.method !== method) return { phase: 'idle' }
    const { failureReason } = bill.payments.find(({ id }) => id === attempt.id) ?? attempt
    if (failureReason) return { phase: failureReason }
    if (remainingMs === 0) return { phase: 'expired' }
    const { qrPayload } = attempt
    return { phase: 'waiting', qrPayload, remainingMs: Math.min(remainingMs, attempt.remainingMs) }
  }

  return { method, state: getState(), selectMethod, startPayment: () => startPayment(method) }
}
