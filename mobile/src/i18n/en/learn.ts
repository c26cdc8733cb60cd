export const learn = {
  eyebrow: 'Skills that pay',
  levels: { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' },
  emptyTitle: 'No courses yet',
  emptyHint: 'New courses appear here as soon as they are published.',
} as const
