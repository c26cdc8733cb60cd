import type { RefreshedStatus, SubscriptionStatus } from '@wlj/contract/subscription'
import { http } from './http'

export const subscriptionApi = {
  read: () => http.get<SubscriptionStatus>('/me/subscription'),
  refresh: () => http.post<RefreshedStatus>('/subscriptions/refresh'),
  verify: (purchaseToken: string) =>
    http.post<SubscriptionStatus>('/subscriptions/verify', { purchaseToken }),
}
