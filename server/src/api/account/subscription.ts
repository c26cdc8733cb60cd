import { RefreshedStatus, SubscriptionStatus, VerifyInput } from '@wlj/contract/subscription'
import type { FastifyRequest } from 'fastify'
import { currentVerdict, subscriptionStatus } from '../../gate/status'
import { refreshPurchases, verifyPurchase } from '../../gate/verify'
import { addressOf, type Routes } from '../routes'

const asksTheStore = { access: 'account', limit: { name: 'store', perMinute: 20 } } as const

export const subscriptionRoutes: Routes = (api, ctx) => {
  async function status(request: FastifyRequest) {
    const { manageUrl, ...rest } = await subscriptionStatus(ctx, request.viewer)
    return { ...rest, manageUrl: addressOf(request, ctx, manageUrl) }
  }

  api.get(
    '/me/subscription',
    { config: { access: 'account', evenIfClosed: true }, schema: { response: { 200: SubscriptionStatus } } },
    async (request) => {
      await currentVerdict(ctx, request.viewer)
      return status(request)
    },
  )

  api.post(
    '/subscriptions/verify',
    { config: asksTheStore, schema: { body: VerifyInput, response: { 200: SubscriptionStatus } } },
    async (request) => {
      await verifyPurchase(ctx, request.viewer.userId, request.body.purchaseToken)
      return status(request)
    },
  )

  api.post(
    '/subscriptions/refresh',
    { config: asksTheStore, schema: { response: { 200: RefreshedStatus } } },
    async (request) => {
      const storeAnswered = await refreshPurchases(ctx, request.viewer.userId, 'refresh')
      return { ...(await status(request)), storeAnswered }
    },
  )
}
