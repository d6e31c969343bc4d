import { onlineManager } from '@tanstack/react-query'
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios'

import { expireSession, useSessionStore } from '@/lib/stores/session'

import { ApiError } from './errors'
import type { ApiRequest, ApiResponse, Method, PathFor, Schema } from './types'

type UntypedRequest = { params?: Record<string, string>; query?: object; body?: unknown }
type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>

// `indexes: null` sends an array as `amenities=wifi&amenities=cctv`.
export const httpClient = createAxios({ timeout: 15_000, paramsSerializer: { indexes: null } })

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState()
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function fillPath(path: string, params: UntypedRequest['params']): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''))
}

/** Returns the absolute URL of a page or file, for viewers and downloads. */
export function getApiUrl<P extends PathFor<'get'>>(
  path: P,
  request: ApiRequest<'get', P>
): string {
  const { params, query } = request as UntypedRequest
  return httpClient.getUri({ url: fillPath(path, params), params: query })
}

/** While the phone is offline, rejects a write with the code `offline` and does not send it. */
export async function callApi<M extends Method, P extends PathFor<M>>(
  method: M,
  path: P,
  request: ApiRequest<M, P>,
  options: RequestOptions = {}
): Promise<ApiResponse<M, P>> {
  if (method !== 'get' && !onlineManager.isOnline()) throw new ApiError(0, 'offline')
  const { params, query, body } = request as UntypedRequest
  const { token } = useSessionStore.getState()
  try {
    const response = await httpClient.request({
      ...options,
      method,
      url: fillPath(path, params),
      params: query,
      data: body,
      headers: getAuthorizationHeaders()
    })
    return response.data
  } catch (error) {
    if (!isAxiosError<Partial<Schema<'Error'>> | null>(error)) throw error
    if (!error.response) throw new ApiError(0, 'offline')
    // A proxy's error page has no code.
    const { code = 'unavailable', fieldCodes } = error.response.data ?? {}
    if (code === 'unauthenticated') expireSession(token)
    throw new ApiError(error.response.status, code, fieldCodes)
  }
}
