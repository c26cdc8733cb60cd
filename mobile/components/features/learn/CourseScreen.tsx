import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { CourseOutline, Enrollment } from '@wlj/contract/learn'
import { View } from 'react-native'
import { BackHeader } from '@/components/layout/Headers'
import { Loaded } from '@/components/layout/Loaded'
import { LockNotice } from '@/components/layout/LockNotice'
import type { ScreenProps } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { useOpenPaid } from '@/components/layout/use-open-paid'
import { Badge, Fact, Tags } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Cover } from '@/components/ui/Cover'
import { RowGroup, Section } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { formatMinutes } from '@/src/lib/format'
import { enrol } from '@/src/services/learn'
import { Progress } from './EnrollmentCard'
import { LessonRow } from './LessonRow'
import { useEnrollment, useKeepEnrollment, useOutline } from './queries'

export function CourseScreen({ route }: ScreenProps<'Course'>) {
  const outline = useOutline(route.params.id)
  const { data, isPending } = useEnrollment(route.params.id)
  return (
    <Loaded query={outline} title={t('learn.course')}>
      {(course) => <Course course={course} enrollment={data?.enrollment} waiting={isPending} />}
    </Loaded>
  )
}

type Props = { course: CourseOutline; enrollment?: Enrollment | null; waiting: boolean }

function Course({ course, enrollment, waiting }: Props) {
  const navigation = useNavigation()
  const openPaid = useOpenPaid()
  const enrolling = useMutation({ mutationFn: () => enrol(course.id), onSuccess: useKeepEnrollment() })
  const done = enrollment?.completedLessonIds ?? []
  const upcoming = course.lessons.find(({ id }) => !done.includes(id))
  const open = (id: string) =>
    openPaid({
      room: 'learn',
      name: course.title,
      to: { screen: 'Lesson', params: { id, courseId: course.id } },
    })

  function action() {
    if (enrollment?.completedAt) {
      const view = () => navigation.navigate('Certificate', { courseId: course.id })
      return <Button icon="award" label={t('learn.certificate.view')} onPress={view} />
    }
    if (course.locked) return null
    if (!enrollment)
      return (
        <Button
          label={t('learn.enrol')}
          loading={waiting || enrolling.isPending}
          onPress={() => enrolling.mutate()}
        />
      )
    return (
      upcoming && (
        <Button
          icon="play"
          label={t(done.length > 0 ? 'learn.continue' : 'learn.start')}
          onPress={() => open(upcoming.id)}
        />
      )
    )
  }

  return (
    <Screen header={<BackHeader title={t('learn.course')} />} footer={action()}>
      <LockNotice room="learn" />
      <Cover
        subject={course.category}
        seed={course.id}
        className="min-h-40 justify-between gap-4 rounded-card p-5"
      >
        <Badge tone="white" label={course.category} />
        <Text variant="title" tone="white">
          {course.title}
        </Text>
      </Cover>
      <View className="gap-3">
        <Text tone="muted">{course.summary}</Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon="bar-chart" tone="accent" label={t(`learn.levels.${course.level}`)} />
          <Fact icon="clock" label={formatMinutes(course.minutes)} />
          <Fact icon="list" label={t('learn.lessonCount', { count: course.lessons.length })} />
        </View>
      </View>
      {enrollment && (
        <Card className="py-4">
          <Progress enrollment={enrollment} />
        </Card>
      )}
      <RowGroup title={t('learn.lessons')}>
        {course.lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            position={index + 1}
            done={done.includes(lesson.id)}
            onPress={() => open(lesson.id)}
          />
        ))}
      </RowGroup>
      {course.skills.length > 0 && (
        <Section title={t('learn.skills')}>
          <Tags tags={course.skills} />
        </Section>
      )}
    </Screen>
  )
}
