import { useNavigation } from '@react-navigation/native'
import { percentOf, type Enrollment } from '@wlj/contract/learn'
import { View } from 'react-native'
import { Fact } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Cover } from '@/components/ui/Cover'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatDate } from '@/src/lib/format'

export function Progress({ enrollment }: { enrollment: Enrollment }) {
  const { course, completedLessonIds, lessonCount, progress } = enrollment
  const percent = percentOf(progress)
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption" tone="muted" className="shrink">
          {t('learn.lessonsDone', { done: completedLessonIds.length, count: lessonCount })}
        </Text>
        <Text variant="label" tone="accent" className="font-extrabold">
          {t('learn.percent', { percent })}
        </Text>
      </View>
      <ProgressBar percent={percent} label={t('learn.progressIn', { title: course.title })} />
    </View>
  )
}

/** One of her courses. It opens even when she has lapsed, since her progress and certificate stay hers. */
export function EnrollmentCard({ enrollment, className }: { enrollment: Enrollment; className?: string }) {
  const navigation = useNavigation()
  const { course, courseId, completedAt } = enrollment
  const open = () =>
    completedAt
      ? navigation.navigate('Certificate', { courseId })
      : navigation.navigate('Course', { id: courseId })
  return (
    <Card label={course.title} onPress={open} className={classes('p-4', className)}>
      <View className="flex-row items-center gap-3">
        <Cover
          subject={course.category}
          seed={course.id}
          icon={completedAt ? 'award' : 'book-open'}
          className="h-14 w-14 rounded-row"
        />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {course.title}
        </Text>
      </View>
      {completedAt ? (
        <Fact
          icon="check-circle"
          tone="accent"
          label={t('learn.certificate.earnedOn', { date: formatDate(completedAt) })}
        />
      ) : (
        <Progress enrollment={enrollment} />
      )}
    </Card>
  )
}
