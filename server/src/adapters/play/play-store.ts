import { SECOND } from '@wlj/contract/time'
import type { Clock } from '../../core/clock'
import type { Settings } from '../../core/settings'
import { StoreError, type Store } from '../../gate/store'
import { toError, toPurchase, toRefundPage } from './answers'
import { exchange } from './http'
import { loadServiceAccount } from './service-account'

/** Under the phone's own 10 seconds, so that she hears our answer rather than a time-out. */
const timeLimit = 8 * SECOND

const manageAddress = 'https://play.google.com/store/account/subscriptions'

function segment(value: string) {
  // A URL treats these as steps in the path, however they are encoded.
  if (value === '.' || value === '..') throw new StoreError('invalid', 'That is not a purchase token')
  return encodeURIComponent(value)
}

/** Google Play, over the Android Publisher REST API. */
export async function createPlayStore(settings: Settings, clock: Clock): Promise<Store> {
  const { PLAY_PACKAGE_NAME: packageName = '', PLAY_SERVICE_ACCOUNT_FILE: keyFile = '' } = settings
  const account = await loadServiceAccount(keyFile, clock)
  const origin = settings.PLAY_API_URL.replace(/\/$/, '')
  const base = `${origin}/androidpublisher/v3/applications/${segment(packageName)}/purchases`

  async function call(path: string, payload?: object) {
    const signal = AbortSignal.timeout(timeLimit)
    const send = (accessToken: string) =>
      exchange(base + path, {
        signal,
        method: payload ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${accessToken}`,
          ...(payload && { 'content-type': 'application/json' }),
        },
        body: payload && JSON.stringify(payload),
      })

    const accessToken = await account.accessToken(signal)
    const answer = await send(accessToken)
    return answer.status === 401 ? send(await account.accessToken(signal, accessToken)) : answer
  }

  function bodyOf(answer: Awaited<ReturnType<typeof call>>) {
    if (!answer.ok) throw toError(answer.status, answer.body)
    return answer.body
  }

  return {
    async read(purchaseToken) {
      const answer = await call(`/subscriptionsv2/tokens/${segment(purchaseToken)}`)
      return toPurchase(bodyOf(answer), settings.PLAY_PRODUCT_IDS)
    },

    async acknowledge(purchaseToken, productId) {
      const answer = await call(
        `/subscriptions/${segment(productId)}/tokens/${segment(purchaseToken)}:acknowledge`,
        {},
      )
      if (answer.status === 400 || answer.status === 409) {
        throw new StoreError('invalid', 'Play refused the acknowledgement')
      }
      bodyOf(answer)
    },

    async stopRenewals(purchaseToken) {
      const cancellationContext = { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' }
      bodyOf(await call(`/subscriptionsv2/tokens/${segment(purchaseToken)}:cancel`, { cancellationContext }))
    },

    async listRefunds(since, page) {
      // Without type=1, Play leaves subscriptions out.
      const query = new URLSearchParams({
        type: '1',
        startTime: `${since.getTime()}`,
        ...(page && { token: page }),
      })
      return toRefundPage(bodyOf(await call(`/voidedpurchases?${query}`)))
    },

    manageUrl: (_storeAccountId, productId) =>
      productId
        ? `${manageAddress}?${new URLSearchParams({ sku: productId, package: packageName })}`
        : manageAddress,
  }
}
