export const community = {
  eyebrow: 'Women around the world',
  kinds: { self: 'About me', business: 'Business', idea: 'Idea', interest: 'Interest' },
  previews: {
    self: 'A member’s introduction',
    business: 'A member’s business',
    idea: 'A member’s idea',
    interest: 'A member’s interest',
  },
  likes_one: '{{count}} like',
  likes_other: '{{count}} likes',
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
  emptyTitle: 'No posts yet',
  emptyHint: 'What members share appears here.',
} as const
