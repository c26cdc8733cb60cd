export const jobs = {
  eyebrow: 'Work that fits your life',
  modes: { remote: 'Remote', hybrid: 'Hybrid', onsite: 'On-site' },
  types: { full_time: 'Full time', part_time: 'Part time', contract: 'Contract', gig: 'Gig' },
  flexible: 'Flexible hours',
  per: { hour: 'an hour', month: 'a month', year: 'a year', project: 'a project' },
  payFrom: 'From {{amount}}',
  payUpTo: 'Up to {{amount}}',
  payUnstated: 'Pay not stated',
  applyBy: 'Apply by {{day}}',
  emptyTitle: 'No openings yet',
  emptyHint: 'New jobs appear here as soon as they are published.',
} as const
