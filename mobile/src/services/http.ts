import { ErrorBody } from '@wlj/contract/errors'
import axios, { type AxiosRequestConfig } from 'axios'
import { t } from '@/src/i18n'
import { createSignal } from '@/src/lib/signal'
import { apiUrl } from '@/src/platform/settings'
import { endLogin, useLogin } from '@/src/stores/login'
import { ApiError } from './api-error'
import { noteAnswer, noteSilence, requestTimeout } from './connection'

export const client = axios.create({
  baseURL: apiUrl,
  timeout: requestTimeout,
  validateStatus: null,
  // A list repeats its name, with no brackets.
  paramsSerializer: { indexes: null },
})

/** A paid route turned her away. */
export const subscriptionRequired = createSignal()
/** Her account was suspended or is being deleted, so `Me` is out of date. */
export const accountClosed = createSignal()

async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { login } = useLogin.getState()
  const response = await client
    .request({
      ...config,
      signal: login?.lifetime.signal,
      headers: { ...(login && { Authorization: `Bearer ${login.token}` }), ...config.headers },
    })
    .catch(() => null)

  if (login?.lifetime.signal.aborted) throw new ApiError({ code: 'abandoned', message: '' })
  if (!response) {
    noteSilence()
    throw new ApiError({ code: 'offline', message: t('common.errors.offline') })
  }
  noteAnswer()
  const isWebPage = String(response.headers['content-type']).startsWith('text/html')
  if (response.status < 300 && !isWebPage) return response.data

  // Only our own server's word ends a login: a proxy's or a Wi-Fi portal's error page does not.
  const body = ErrorBody.safeParse(response.data).data
  const error = new ApiError(body ?? { code: 'unavailable', message: t('common.errors.unexpected') })
  if (error.code === 'unauthenticated' && login) await endLogin()
  if (error.code === 'subscription_required') subscriptionRequired.emit()
  if (error.code === 'account_suspended' || error.code === 'deletion_pending') accountClosed.emit()
  throw error
}

type Options = Pick<AxiosRequestConfig, 'headers' | 'timeout' | 'params'>

/** Calls our server as whoever is signed in. Every failure is an `ApiError`. */
export const http = {
  get: <Answer>(url: string, params?: object) => request<Answer>({ url, params }),
  post: <Answer = void>(url: string, data: unknown = {}, options?: Options) =>
    request<Answer>({ method: 'POST', url, data, ...options }),
  put: <Answer = void>(url: string, data: unknown = {}) => request<Answer>({ method: 'PUT', url, data }),
  patch: <Answer = void>(url: string, data: unknown) => request<Answer>({ method: 'PATCH', url, data }),
  delete: <Answer = void>(url: string) => request<Answer>({ method: 'DELETE', url }),
}
