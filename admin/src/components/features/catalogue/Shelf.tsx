import { maxSearchLength, SearchQuery } from '@wlj/contract/pages'
import { Plus, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Page } from '@/components/layout/Page'
import { ActionButton, LinkButton } from '@/components/ui/Button'
import { FilterCard, SearchBox } from '@/components/ui/Filters'
import { Pill } from '@/components/ui/Pill'
import { PagedTable, type Columns } from '@/components/ui/Table'
import { useFilters } from '@/lib/filters'
import type { Resource } from '@/services/resource'

interface Props<Row, Flag> {
  title: string
  over: string
  /** The label of the button that adds one. */
  add: string
  icon: LucideIcon
  of: Pick<Resource<Row, unknown, Record<string, boolean>>, 'useList' | 'change'>
  /** The field that says whether members see a row. */
  flag: Flag
  columns: Columns<Row>
  actions?: ReactNode
}

/** The list of courses, of jobs or of media. */
export function Shelf<
  Flag extends string,
  Row extends { id: string; title: string } & Partial<Record<Flag, boolean>>,
>({ title, over, add, icon, of, flag, columns, actions }: Props<Row, Flag>) {
  const [filters, setFilter] = useFilters(SearchQuery)
  const addButton = (
    <LinkButton to="new" look="primary" icon={Plus}>
      {add}
    </LinkButton>
  )
  const publishing: Columns<Row> = {
    Status: (row) => (row[flag] ? <Pill tone="good">Published</Pill> : <Pill>Unpublished</Pill>),
    Action(row) {
      const verb = row[flag] ? 'Unpublish' : 'Publish'
      return (
        <ActionButton
          className="relative w-32"
          aria-label={`${verb} ${row.title}`}
          run={() => of.change(row.id, { [flag]: !row[flag] })}
          done={`${verb}ed “${row.title}”`}
        >
          {verb}
        </ActionButton>
      )
    },
  }

  return (
    <Page
      over={over}
      title={title}
      actions={
        <>
          {actions}
          {addButton}
        </>
      }
    >
      <FilterCard>
        <SearchBox
          label={`Search ${title.toLowerCase()}`}
          maxLength={maxSearchLength}
          value={filters.q}
          onSearch={setFilter('q')}
        />
      </FilterCard>
      <PagedTable
        label={title}
        pages={of.useList(filters)}
        columns={{ ...columns, ...publishing }}
        empty={
          filters.q
            ? { icon, title: 'Nothing found', hint: 'Try a word from its title.' }
            : {
                icon,
                title: 'Nothing here yet',
                hint: 'Members see what you add once it is published.',
                action: addButton,
              }
        }
      />
    </Page>
  )
}
