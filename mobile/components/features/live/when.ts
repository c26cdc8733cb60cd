import { formatMoment } from '@/src/lib/format'

export const formatWhen = (moment: string | Date) =>
  formatMoment(moment, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  })
