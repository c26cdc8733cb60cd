export const drafts = {
  draft: 'Draft',
  notSent: 'Not sent',
  sending: 'Sending',
  kept: 'It is saved on this phone until you send it.',
  edit: 'Edit',
  discard: 'Discard',
  discardDraft: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardHint: 'What you wrote is removed from this phone.',
  untilReset: '{{reason}} You can send this from {{time}}.',
  unfinished: 'Something in it needs changing. Tap Edit to finish it.',
  notSaved: 'Your draft could not be saved. Free some space on this phone.',
} as const
