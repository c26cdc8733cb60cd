import { z } from 'zod'
import type { Wire } from './fields'
import { Plan, Purchase } from './subscription'

export const LocalPurchaseInput = z.object({ productId: z.enum(['monthly', 'yearly']) })

export const LocalPlans = z.object({ plans: z.array(Plan) })
export type LocalPlans = Wire<typeof LocalPlans>

export const LocalPurchases = z.object({ purchases: z.array(Purchase) })
export type LocalPurchases = Wire<typeof LocalPurchases>

/** The answer to a purchase that was set to be cancelled, as if she had closed the store's sheet. */
export const CanceledPurchase = z.object({ canceled: z.literal(true) })
export type CanceledPurchase = Wire<typeof CanceledPurchase>
