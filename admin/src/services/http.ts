import { ErrorBody } from '@wlj/contract/errors'
import { SECOND } from '@wlj/contract/time'
import axios, { type AxiosError } from 'axios'
import { keepLogin, loginToken } from './login'

/** A failed call, in words for the admin. It has no `code` if the server did not answer. */
export class ApiError extends Error {
  readonly code?: ErrorBody['code']
  readonly field?: string

  constructor(body: ErrorBody | undefined) {
    super(body?.message.replace(`${body.field}: `, '') ?? 'The server did not answer. Check your connection.')
    this.code = body?.code
    this.field = body?.field
  }
}

export const http = axios.create({ timeout: 30 * SECOND })

http.interceptors.request.use((request) => {
  if (loginToken.get()) request.headers.setAuthorization(`Bearer ${loginToken.get()}`)
  return request
})

http.interceptors.response.use(undefined, async ({ response, config }: AxiosError) => {
  const answer = response?.data
  const sent =
    answer instanceof Blob && answer.type.includes('json') ? JSON.parse(await answer.text()) : answer
  const error = new ApiError(ErrorBody.safeParse(sent).data)
  const aboutThisLogin =
    config?.url !== '/auth/link' && config?.headers.has('authorization', `${loginToken.get()}`)
  if (error.code === 'unauthenticated' && aboutThisLogin) keepLogin(null)
  throw error
})

export const get = async <Answer>(path: string, params?: object) =>
  (await http.get<Answer>(path, { params })).data
export const post = async <Answer = void>(path: string, body?: unknown) =>
  (await http.post<Answer>(path, body)).data
export const put = async <Answer = void>(path: string, body?: unknown) =>
  (await http.put<Answer>(path, body)).data
export const remove = async <Answer = void>(path: string) => (await http.delete<Answer>(path)).data

function saveAs(fileName: string, content: Blob) {
  const href = URL.createObjectURL(content)
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  URL.revokeObjectURL(href)
}

/** A plain link cannot carry the login, so the file is fetched first. */
export async function download(path: string, fileName: string) {
  saveAs(fileName, (await http.get<Blob>(path, { responseType: 'blob', timeout: 0 })).data)
}
