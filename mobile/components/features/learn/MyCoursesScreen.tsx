import { useState } from 'react'
import { BackHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import type { ScreenProps } from '@/components/layout/routes'
import { ChipRail, Choices } from '@/components/ui/Chips'
import { t } from '@/src/i18n'
import { EnrollmentCard } from './EnrollmentCard'
import { useEnrollments } from './queries'

const choices = [
  { value: 'in_progress', label: t('learn.inProgress') },
  { value: 'completed', label: t('learn.certificate.all') },
] as const

const empties = {
  in_progress: {
    icon: 'book-open',
    title: t('learn.nothingInProgress'),
    hint: t('learn.nothingInProgressHint'),
  },
  completed: { icon: 'award', title: t('learn.certificate.none'), hint: t('learn.certificate.noneHint') },
} as const

export function MyCoursesScreen({ navigation }: ScreenProps<'MyCourses'>) {
  const [state, setState] = useState<keyof typeof empties>('in_progress')
  const browse = { label: t('learn.browse'), onPress: () => navigation.popTo('Home', { screen: 'Learn' }) }
  return (
    <PagedList
      query={useEnrollments(state)}
      header={<BackHeader title={t('learn.myCourses')} />}
      top={
        <ChipRail>
          <Choices choices={choices} value={state} onChange={setState} />
        </ChipRail>
      }
      renderItem={(enrollment) => <EnrollmentCard enrollment={enrollment} />}
      empty={{ ...empties[state], action: browse }}
    />
  )
}
