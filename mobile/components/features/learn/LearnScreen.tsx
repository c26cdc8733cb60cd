import { useQuery } from '@tanstack/react-query'
import { levels, type CourseQuery } from '@wlj/contract/learn'
import { useState } from 'react'
import { RoomHeader } from '@/components/layout/Headers'
import { noMatches } from '@/components/layout/no-matches'
import { PagedList } from '@/components/layout/PagedList'
import { roomIcons } from '@/components/layout/routes'
import { ChipRail, Choices } from '@/components/ui/Chips'
import { FilterChip } from '@/components/ui/FilterChip'
import { SearchField } from '@/components/ui/SearchField'
import { CardSkeletons } from '@/components/ui/Skeleton'
import { t } from '@/src/i18n'
import { listCategories, listCourses } from '@/src/services/learn'
import { usePages } from '@/src/services/pages'
import { CourseTile } from './CourseTile'
import { InProgress } from './InProgress'

const levelChoices = levels.map((level) => ({ value: level, label: t(`learn.levels.${level}`) }))

export function LearnScreen() {
  const [filters, setFilters] = useState<CourseQuery>({})
  const filter = (change: CourseQuery) => setFilters({ ...filters, ...change })
  const filtered = Object.values(filters).some(Boolean)
  const query = usePages(['courses', filters], (cursor) => listCourses({ ...filters, cursor }), {
    persist: !filtered,
    paid: true,
  })
  const categories =
    useQuery({ queryKey: ['course-categories'], queryFn: listCategories, meta: { persist: true } }).data
      ?.categories ?? []

  return (
    <PagedList
      room="learn"
      query={query}
      skeleton={<CardSkeletons cover />}
      top={
        <>
          <RoomHeader room="learn" />
          <SearchField
            label={t('learn.search')}
            value={filters.q ?? ''}
            onSearch={(q) => filter({ q: q || undefined })}
          />
          <ChipRail>
            <FilterChip
              label={t('learn.level')}
              choices={levelChoices}
              value={filters.level}
              onChange={(level) => filter({ level })}
            />
            <Choices
              choices={[
                { value: undefined, label: t('common.all') },
                ...categories.map((value) => ({ value, label: value })),
              ]}
              value={filters.category}
              onChange={(category) => filter({ category })}
            />
          </ChipRail>
          {!filtered && <InProgress />}
        </>
      }
      renderItem={(course) => <CourseTile course={course} />}
      empty={
        filtered
          ? noMatches(() => setFilters({}))
          : { icon: roomIcons.learn, title: t('learn.emptyTitle'), hint: t('learn.emptyHint') }
      }
    />
  )
}
