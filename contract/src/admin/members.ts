import { z } from 'zod'
import { Me, roles } from '../account'
import { Id, Instant, text, type Wire } from '../fields'
import { page, PageQuery } from '../pages'
import { checkOutcomes, checkTriggers, storeStates } from '../store-checks'
import { SubscriptionStatus } from '../subscription'

export const memberGroups = ['expert', 'admin', 'suspended'] as const

/** The longest email address. */
export const maxMemberSearch = 254

export const MemberQuery = PageQuery.extend({
  /** A name, an email address, a support code or an order id. */
  q: text(0, maxMemberSearch).optional(),
  group: z.enum(memberGroups).optional(),
})
export type MemberQuery = z.infer<typeof MemberQuery>

export const Standing = SubscriptionStatus.pick({ access: true, state: true, reason: true })
export type Standing = Wire<typeof Standing>

/** Enough to tell accounts apart. */
export const Account = Me.pick({ id: true, displayName: true, email: true, supportCode: true })
export type Account = Wire<typeof Account>

export const Member = Me.extend({ verdict: Standing })
export type Member = Wire<typeof Member>

export const MemberPage = page(Member)

export const MemberPurchase = z.object({
  id: Id,
  tokenTail: z.string(),
  productId: z.string(),
  planId: z.string().nullable(),
  orderId: z.string().nullable(),
  storeState: z.enum(storeStates),
  expiresAt: Instant.nullable(),
  autoRenews: z.boolean(),
  replaced: z.boolean(),
  /** Whether it would open the rooms by itself. */
  opens: z.boolean(),
  /** When the store last answered for it. */
  updatedAt: Instant,
  checkDueAt: Instant.nullable(),
  /** Reads that have failed since then. */
  failedChecks: z.number(),
  awaitsAcknowledgement: z.boolean(),
  /** Whether the store's refund list has named it. */
  refundListed: z.boolean(),
  /** Set once it is past its expiry with no word of a renewal: when her leeway ends, or ended. */
  leewayEndsAt: Instant.nullable(),
})
export type MemberPurchase = Wire<typeof MemberPurchase>

export const MemberDetail = Member.extend({
  /** The purchase that the verdict rests on. */
  decidingPurchaseId: Id.nullable(),
  purchases: z.array(MemberPurchase),
  /** Tokens that she sent and the store has not answered for. */
  waiting: z.array(
    z.object({ tokenTail: z.string(), sentAt: Instant, retryAt: Instant, attempts: z.number() }),
  ),
  /** Purchases that she sent and was refused, since they are another account's. */
  heldElsewhere: z.array(z.object({ purchase: MemberPurchase, owner: Account })),
})
export type MemberDetail = Wire<typeof MemberDetail>

export const Rechecked = MemberDetail.extend({ storeAnswered: z.boolean() })
export type Rechecked = Wire<typeof Rechecked>

export const HistoryQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Use the nextCursor of an earlier page')
    .optional(),
  /** `notable` leaves out the checks that found nothing new. */
  show: z.enum(['notable']).optional(),
})
export type HistoryQuery = z.infer<typeof HistoryQuery>

export const HistoryEntry = z.object({
  id: z.number(),
  at: Instant,
  tokenTail: z.string(),
  trigger: z.enum(checkTriggers),
  outcome: z.enum(checkOutcomes),
  storeSaid: z.string(),
  stateBefore: z.enum(storeStates).nullable(),
  stateAfter: z.enum(storeStates).nullable(),
  expiryBefore: Instant.nullable(),
  expiryAfter: Instant.nullable(),
  adminName: z.string().nullable(),
})
export type HistoryEntry = Wire<typeof HistoryEntry>

export const HistoryPage = page(HistoryEntry)

export const PurchaseParams = z.object({ id: Id, purchaseId: Id })
export const MoveInput = z.object({ toMemberId: Id })

export const RoleInput = z.object({ role: z.enum(roles) })
