import { useRef, useState } from 'react'

import { onlineManager } from '@tanstack/react-query'

import { callApi } from '@/lib/api/client'
import { ApiError } from '@/lib/api/errors'
import { invalidateQueries } from '@/lib/api/queryClient'
import type { ApiRequest, ApiResponse, Method, PathFor } from '@/lib/api/types'
import { showOfflineToast, showRequestError, showSuccessToast } from '@/lib/feedback'

type WriteOptions<Input, Result> = {
  /** The server's field errors appear under this form's fields of the same name. */
  form?: { showFieldErrors: (fieldCodes: Record<string, string>) => boolean }
  successMessage?: string
  /** The queries that the write makes stale. Defaults to all of them. */
  invalidates?: readonly PathFor<'get'>[]
  /** Runs after the offline check and before the request: the place for an optimistic update. */
  onStart?: (input: Input) => void
  onSuccess?: (result: Result, input: Input) => void
  /** Return true when the error is handled, so that no toast appears. */
  onError?: (error: ApiError, input: Input) => boolean | void
}

export type Write<Input, Result> = {
  /** Never rejects. Resolves to undefined when the write was refused or failed. */
  run: (input: Input) => Promise<Result | undefined>
  isPending: boolean
}

/** Shows the offline toast and returns false when there is no connection. */
export function checkOnline(): boolean {
  if (!onlineManager.isOnline()) showOfflineToast()
  return onlineManager.isOnline()
}

/** Wraps a write with the offline guard, double-press protection, error display and refetching. */
export function useWrite<Input = void, Result = void>(
  write: (input: Input) => Promise<Result>,
  options: WriteOptions<Input, Result> = {}
): Write<Input, Result> {
  const [isPending, setIsPending] = useState(false)
  const pendingInputs = useRef(new Set<string | undefined>())

  function reportError(error: unknown, input: Input): void {
    const apiError = error instanceof ApiError ? error : new ApiError(500, 'internal_error')
    if (options.onError?.(apiError, input)) return
    if (options.form?.showFieldErrors(apiError.fieldCodes)) return
    showRequestError(apiError)
  }

  async function run(input: Input): Promise<Result | undefined> {
    const inputKey = JSON.stringify(input)
    if (pendingInputs.current.has(inputKey) || !checkOnline()) return undefined
    pendingInputs.current.add(inputKey)
    setIsPending(true)
    try {
      options.onStart?.(input)
      const result = await write(input)
      if (options.successMessage) showSuccessToast(options.successMessage)
      options.onSuccess?.(result, input)
      return result
    } catch (error) {
      reportError(error, input)
      return undefined
    } finally {
      pendingInputs.current.delete(inputKey)
      setIsPending(pendingInputs.current.size > 0)
      // A conflict also means that the screen is out of date.
      void invalidateQueries(options.invalidates)
    }
  }

  return { run, isPending }
}

/** `useWrite` for a single request. */
export function useApiWrite<M extends Exclude<Method, 'get'>, P extends PathFor<M>>(
  method: M,
  path: P,
  options: WriteOptions<ApiRequest<M, P>, ApiResponse<M, P>> = {}
): Write<ApiRequest<M, P>, ApiResponse<M, P>> {
  return useWrite((request) => callApi(method, path, request), options)
}
