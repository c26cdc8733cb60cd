import { useMutation, useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { VideoPlayer } from '@/components/layout/VideoPlayer'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Prose } from '@/components/ui/Prose'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { haptics } from '@/src/platform/haptics'
import { fetchFileUrl } from '@/src/services/files'
import { completeLesson, getLesson } from '@/src/services/learn'
import { Progress } from './EnrollmentCard'
import { LessonFacts } from './LessonRow'
import { useEnrollment, useKeepEnrollment, useOutline } from './queries'

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { id, courseId } = route.params
  const query = useQuery({
    queryKey: ['lesson', id],
    queryFn: () => getLesson(id),
    meta: { paid: true, persist: true },
  })
  const course = useOutline(courseId).data
  const enrollment = useEnrollment(courseId).data?.enrollment
  const keepEnrollment = useKeepEnrollment()
  const finishing = useMutation({
    mutationFn: () => completeLesson(id),
    async onSuccess(changed) {
      await keepEnrollment(changed)
      haptics.success()
      if (changed.completedAt && !enrollment?.completedAt && navigation.isFocused())
        navigation.replace('Certificate', { courseId })
    },
  })

  const lessons = course?.lessons ?? []
  const position = lessons.findIndex((lesson) => lesson.id === id) + 1
  const next = lessons[position]
  const done = enrollment?.completedLessonIds.includes(id) === true

  function action() {
    if (!done)
      return (
        <Button
          icon="check"
          label={t('learn.finish')}
          loading={finishing.isPending}
          onPress={() => finishing.mutate()}
        />
      )
    if (!next) return <Button variant="tinted" label={t('learn.backToCourse')} onPress={navigation.goBack} />
    return (
      <Button
        icon="arrow-right"
        label={t('learn.next')}
        onPress={() => navigation.replace('Lesson', { id: next.id, courseId })}
      />
    )
  }

  return (
    <Loaded query={query} title={t('learn.lesson')}>
      {({ title, kind, minutes, body, mediaKey }) => (
        <Screen
          header={
            <BackHeader
              title={
                position > 0
                  ? t('learn.lessonPosition', { position, total: lessons.length })
                  : t('learn.lesson')
              }
            />
          }
          footer={
            <View className="gap-3">
              {enrollment && <Progress enrollment={enrollment} />}
              {action()}
            </View>
          }
        >
          {kind === 'video' && mediaKey && (
            <VideoPlayer
              key={mediaKey}
              title={title}
              fetchUrl={() => fetchFileUrl(mediaKey)}
              onEnd={() => done || finishing.mutate()}
            />
          )}
          <View className="gap-2">
            {course && (
              <Text variant="label" tone="accent">
                {course.title}
              </Text>
            )}
            <Text variant="title">{title}</Text>
            <View className="min-h-7 flex-row flex-wrap items-center gap-3">
              <LessonFacts kind={kind} minutes={minutes} />
              {done && <Badge icon="check" label={t('learn.done')} />}
            </View>
          </View>
          <Prose text={body} />
        </Screen>
      )}
    </Loaded>
  )
}
