import type { CanceledPurchase, LocalPlans, LocalPurchases } from '@wlj/contract/local-store'
import type { Purchase } from '@wlj/contract/subscription'
import { http } from './http'

export const listLocalPlans = async () => (await http.get<LocalPlans>('/local-store/plans')).plans

export const buyFromLocalStore = (productId: string) =>
  http.post<Purchase | CanceledPurchase>('/local-store/purchases', { productId })

export const listLocalPurchases = async (tokens: string[]) =>
  (await http.get<LocalPurchases>('/local-store/purchases', { tokens: tokens.join(',') || undefined }))
    .purchases
