import { ReportedQuery, reportTargets, type ReportedItem } from '@wlj/contract/moderation'
import { EyeOff, Flag, ShieldCheck, Trash2, Undo2 } from 'lucide-react'
import { Link } from 'react-router'
import { Page } from '@/components/layout/Page'
import { ActionButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ConfirmButton } from '@/components/ui/Dialog'
import { Initial } from '@/components/ui/Disc'
import { Chips, FilterCard } from '@/components/ui/Filters'
import { Pill } from '@/components/ui/Pill'
import { Paged } from '@/components/ui/States'
import { useFilters } from '@/lib/filters'
import { counted, fromNow, labelOf } from '@/lib/format'
import { review, useReported } from '@/services/moderation'

export function ModerationPage() {
  const [filters, setFilter] = useFilters(ReportedQuery)
  return (
    <Page over="What members reported, longest waiting first" title="Moderation">
      <FilterCard>
        <Chips
          label="Kind"
          all="Everything"
          options={reportTargets}
          name={(kind) => `${labelOf(kind)}s`}
          value={filters.targetType}
          onChange={setFilter('targetType')}
        />
      </FilterCard>
      <Paged
        pages={useReported(filters)}
        empty={{
          icon: ShieldCheck,
          title: 'Nothing to review',
          hint: 'Posts, comments and questions wait here once a member reports them.',
        }}
      >
        {(items) => items.map((item) => <Reported key={item.id} item={item} />)}
      </Paged>
    </Page>
  )
}

function Reported({ item }: { item: ReportedItem }) {
  const { author, targetType: kind } = item
  return (
    <article>
      <Card className="grid gap-6 md:grid-cols-[minmax(0,1fr)_18rem]">
        <div className="space-y-3">
          <div className="flex flex-wrap items-center gap-3">
            <Initial name={author.displayName} />
            <div className="min-w-0 flex-1">
              <Link to={`/members/${author.id}`} className="link text-ink">
                {author.displayName}
              </Link>
              <p className="text-xs text-muted">
                {labelOf(kind)} · {fromNow(item.createdAt)}
              </p>
            </div>
            {item.anonymous && <Pill>Anonymous to members</Pill>}
            {item.hidden && (
              <Pill tone="warning" icon={EyeOff}>
                Hidden
              </Pill>
            )}
          </div>
          {item.title && (
            <h2 dir="auto" className="text-base font-extrabold">
              {item.title}
            </h2>
          )}
          <p dir="auto" className="whitespace-pre-wrap leading-relaxed">
            {item.text}
          </p>
          <div className="flex flex-wrap gap-2">
            {item.images.map(({ key, url }, index) => (
              <a key={key} href={url} target="_blank" rel="noreferrer">
                <img src={url} alt={`Photo ${index + 1}`} className="size-28 rounded-2xl object-cover" />
              </a>
            ))}
          </div>
        </div>
        <div className="min-w-0 space-y-3 md:border-l md:pl-6">
          <p className="flex items-center gap-2 font-semibold text-danger">
            <Flag size={16} />
            {counted(item.reportCount, 'report')}
            <span className="text-xs font-normal text-muted">the first {fromNow(item.firstReportedAt)}</span>
          </p>
          <ul className="list-disc space-y-1 pl-5 text-muted">
            {[...new Set(item.reasons)].map((reason) => (
              <li key={reason}>{reason}</li>
            ))}
          </ul>
          <div className="flex flex-wrap gap-2 pt-1">
            <ActionButton
              icon={Undo2}
              run={() => review(item, 'restore')}
              done={`The ${kind} is visible, and its reports are cleared`}
            >
              {item.hidden ? 'Restore' : 'Keep'}
            </ActionButton>
            <ConfirmButton
              look="danger"
              icon={Trash2}
              confirm="Remove"
              title={`Remove this ${kind}?`}
              run={() => review(item, 'remove')}
              done={`The ${kind} is removed`}
            >
              It is deleted for good, with any photos and replies. To suspend its author, open her name.
            </ConfirmButton>
          </div>
        </div>
      </Card>
    </article>
  )
}
