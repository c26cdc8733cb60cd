import { RoomHeader } from '@/components/layout/Headers'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { CardSkeletons } from '@/components/ui/Skeleton'
import { t } from '@/src/i18n'
import { listCourses } from '@/src/services/learn'
import { usePages } from '@/src/services/pages'
import { CourseTile } from './CourseTile'

export function LearnScreen() {
  const query = usePages(['courses'], (cursor) => listCourses({ cursor }), { persist: true, paid: true })
  return (
    <PagedList
      room="learn"
      query={query}
      skeleton={<CardSkeletons cover />}
      top={<RoomHeader room="learn" />}
      renderItem={(course) => <CourseTile course={course} />}
      empty={{ icon: roomIcons.learn, title: t('learn.emptyTitle'), hint: t('learn.emptyHint') }}
    />
  )
}
