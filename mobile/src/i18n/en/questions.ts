export const questions = {
  eyebrow: 'Nothing is off limits',
  about: 'A question about {{topic}}',
  answered: 'Answered',
  waiting: 'Waiting for an expert',
  emptyTitle: 'No questions yet',
  emptyHint: 'Questions and the experts’ answers appear here.',
} as const
