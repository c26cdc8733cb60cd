import type { CoursePage } from '@wlj/contract/learn'
import { View } from 'react-native'
import { LockMark, RoomCard } from '@/components/layout/RoomCard'
import { Badge, Fact, Tags } from '@/components/ui/Badge'
import { Cover } from '@/components/ui/Cover'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMinutes } from '@/src/lib/format'
import type { Listed } from '@/src/services/pages'

export function CourseTile({ course }: { course: Listed<CoursePage> }) {
  return (
    <RoomCard
      room="learn"
      name={course.title}
      locked={course.locked}
      to={{ screen: 'Course', params: { id: course.id } }}
      className="gap-0 p-0"
    >
      <Cover subject={course.category} seed={course.id} className="min-h-32 justify-between gap-4 p-5">
        <View className="flex-row items-start justify-between gap-3">
          <Badge tone="white" label={course.category} />
          {course.locked && <LockMark onCover />}
        </View>
        <Text variant="heading" tone="white" numberOfLines={3} className="text-xl">
          {course.title}
        </Text>
      </Cover>
      <View className="gap-3 px-5 pb-5 pt-4">
        <Text variant="small" tone="muted" numberOfLines={2}>
          {course.summary}
        </Text>
        <Tags tags={course.skills} most={3} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon="bar-chart" label={t(`learn.levels.${course.level}`)} tone="accent" />
          <Fact icon="clock" label={formatMinutes(course.minutes)} />
        </View>
      </View>
    </RoomCard>
  )
}
