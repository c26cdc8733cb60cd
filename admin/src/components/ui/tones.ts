/** Text on its tint. */
export const tones = {
  good: 'bg-accent-tint text-accent',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  staff: 'bg-staff-tint text-staff',
  plain: 'bg-field text-muted',
}
export type Tone = keyof typeof tones
