import type { ReactNode } from 'react'
import { Link } from 'react-router'
import type { Pages } from '@/services/queries'
import { Card } from './Card'
import { Paged, type Message } from './States'

/** Each heading, and how to draw a row's cell under it. */
export type Columns<Row> = Record<string, (row: Row) => ReactNode>

interface Props<Row> {
  label: string
  rows: Row[]
  columns: Columns<Row>
}

function Table<Row>({ label, rows, columns }: Props<Row>) {
  const keyOf = (row: Row, index: number) => (row as { id?: string }).id ?? index
  return (
    <div role="group" aria-label={label} tabIndex={0} className="overflow-x-auto -outline-offset-2">
      <table className="w-full text-left">
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading} scope="col" className="caps whitespace-nowrap px-3 py-4 first:pl-6 last:pr-6">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={keyOf(row, index)} className="relative border-t has-[.row-link]:hover:bg-field">
              {Object.entries(columns).map(([heading, draw]) => (
                <td key={heading} className="max-w-sm px-3 py-3 first:pl-6 last:pr-6">
                  {draw(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}

/** A short table under its title. `none` stands in for it when there are no rows. */
export function TableCard<Row>({ none, ...table }: Props<Row> & { none?: string }) {
  return (
    <Card title={table.label} className="overflow-hidden">
      {table.rows.length === 0 ? (
        <p className="-mt-2 text-muted">{none}</p>
      ) : (
        <div className="-m-6 -mt-4">
          <Table {...table} />
        </div>
      )}
    </Card>
  )
}

export function PagedTable<Row>({
  pages,
  empty,
  ...table
}: {
  label: string
  pages: Pages<Row>
  columns: Columns<Row>
  empty: Message
}) {
  return (
    <Card className="overflow-hidden p-0">
      <Paged pages={pages} empty={empty}>
        {(rows) => <Table {...table} rows={rows} />}
      </Paged>
    </Card>
  )
}

/** A row's title and a line under it. Its link covers the whole row. */
export function RowLink({ to, title, detail }: { to: string; title: string; detail?: ReactNode }) {
  return (
    <div className="min-w-44">
      <Link to={to} className="row-link font-semibold after:absolute after:inset-0">
        {title}
      </Link>
      <p className="text-xs text-muted">{detail}</p>
    </div>
  )
}
