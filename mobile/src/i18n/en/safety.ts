export const safety = {
  post: {
    options: 'Post options',
    deleteTitle: 'Delete this post?',
    deleteHint: 'Its photos and comments are deleted with it. This cannot be undone.',
    deleted: 'Post deleted.',
  },
  comment: {
    options: 'Comment options',
    deleteTitle: 'Delete this comment?',
    deleteHint: 'This cannot be undone.',
    deleted: 'Comment deleted.',
  },
  question: {
    options: 'Question options',
    deleteTitle: 'Delete this question?',
    deleteHint: 'Any answer is deleted with it. This cannot be undone.',
    deleted: 'Question deleted.',
  },
  edit: 'Edit',
  delete: 'Delete',

  report: 'Report',
  reportTitle: 'What is wrong with it?',
  reportHint: 'An admin will look at it. Its author is not told who reported it.',
  reasons: {
    spam: 'Spam or a scam',
    abuse: 'Harassment or hate',
    sexual: 'Sexual content',
    danger: 'Violence or danger',
    other: 'Something else',
  },
  reported: 'Reported. Thank you.',

  block: 'Block',
  blockName: 'Block {{name}}',
  blockTitle: 'Block {{name}}?',
  blockHint:
    'You will not see each other’s posts, comments or named questions. She is not told, and you can undo it in Account.',
  blocked: '{{name}} is blocked.',
  blockedPeople: 'Blocked people',
  unblock: 'Unblock',
  nobodyBlocked: 'You have blocked nobody',
  nobodyBlockedHint: 'To block someone, open the options on her post or comment.',
} as const
