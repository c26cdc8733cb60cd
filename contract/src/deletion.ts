import { after, DAY } from './time'

/** A week, so that three weeks of backups still fit in the 30 days that we promise. */
export const erasureDelay = 7 * DAY

export const erasureDate = (deletionRequestedAt: string) => after(new Date(deletionRequestedAt), erasureDelay)
