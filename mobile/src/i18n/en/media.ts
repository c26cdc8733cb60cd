export const media = {
  eyebrow: 'Read, listen and watch',
  kinds: { article: 'Article', podcast: 'Podcast', video: 'Video' },
  connectToPlay: 'Connect to play',
  cannotPlay: 'This would not play',
  emptyTitle: 'Nothing here yet',
  emptyHint: 'New articles, podcasts and videos appear here.',
} as const
