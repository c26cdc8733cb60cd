export const live = {
  eyebrow: 'Sessions with experts',
  seatsLeft_one: '{{count}} seat left',
  seatsLeft_other: '{{count}} seats left',
  full: 'Full',
  liveNow: 'Live now',
  emptyTitle: 'No sessions planned',
  emptyHint: 'New sessions appear here as soon as they are scheduled.',
} as const
