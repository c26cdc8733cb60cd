import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { t } from '@/src/i18n'

/** The empty state of a list that she has searched or filtered. */
export const noMatches = (clear: () => void): EmptyStateProps => ({
  icon: 'search',
  title: t('common.noMatchesTitle'),
  hint: t('common.noMatchesHint'),
  action: { label: t('common.clearFilters'), variant: 'tinted', onPress: clear },
})
