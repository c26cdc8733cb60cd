import type { Application, ApplicationStatus as Status } from '@wlj/contract/jobs'
import { View } from 'react-native'
import { Badge, Fact } from '@/components/ui/Badge'
import type { IconName } from '@/components/ui/Icon'
import { t } from '@/src/i18n'
import { formatDate } from '@/src/lib/format'
import type { Tone } from '@/src/theme/palette'

const looks: Record<Status, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'send', tone: 'accent' },
  viewed: { icon: 'eye', tone: 'accent' },
  shortlisted: { icon: 'star', tone: 'warning' },
  hired: { icon: 'check-circle', tone: 'accent' },
  rejected: { icon: 'x-circle', tone: 'muted' },
  withdrawn: { icon: 'corner-up-left', tone: 'muted' },
}

export function ApplicationStatus({ application: { status, createdAt } }: { application: Application }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Badge {...looks[status]} label={t(`jobs.statuses.${status}`)} />
      <Fact icon="calendar" label={formatDate(createdAt)} />
    </View>
  )
}
