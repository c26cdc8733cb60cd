import type { Me } from '@wlj/contract/account'
import { BookOpen, Briefcase, Flag, Gauge, Headphones, LogOut, Radio, Users } from 'lucide-react'
import { NavLink, Outlet, ScrollRestoration } from 'react-router'
import { ActionButton } from '@/components/ui/Button'
import { Initial } from '@/components/ui/Disc'
import { classes } from '@/lib/classes'
import { nameOf } from '@/lib/format'
import { signOut } from '@/services/sign-in'
import { Brand } from './Brand'

const sections = {
  Support: [
    { to: '/', label: 'Overview', icon: Gauge },
    { to: '/members', label: 'Members', icon: Users },
    { to: '/moderation', label: 'Moderation', icon: Flag },
  ],
  Publish: [
    { to: '/courses', label: 'Courses', icon: BookOpen },
    { to: '/live', label: 'Live sessions', icon: Radio },
    { to: '/jobs', label: 'Jobs', icon: Briefcase },
    { to: '/media', label: 'Media', icon: Headphones },
  ],
}

const linkClasses = ({ isActive }: { isActive: boolean }) =>
  classes(
    'flex min-h-11 items-center gap-3 whitespace-nowrap rounded-xl px-3 font-semibold -outline-offset-2',
    isActive ? 'bg-accent-tint text-accent' : 'text-muted hover:bg-field hover:text-ink',
  )

/** A sidebar beside the page, which on a narrow screen becomes a bar above it. */
export function Shell({ admin }: { admin: Me }) {
  return (
    <div className="lg:pl-64">
      <aside className="flex flex-wrap items-center justify-between gap-4 border-b bg-card p-4 lg:fixed lg:inset-y-0 lg:left-0 lg:w-64 lg:flex-col lg:flex-nowrap lg:items-stretch lg:gap-8 lg:border-b-0 lg:border-r lg:pt-7">
        <Brand />
        <nav className="flex overflow-auto max-lg:order-last max-lg:w-full lg:flex-1 lg:flex-col lg:gap-6">
          {Object.entries(sections).map(([section, links]) => (
            <div key={section} className="flex gap-1 lg:flex-col">
              <p className="caps px-3 pb-1 max-lg:hidden">{section}</p>
              {links.map(({ to, label, icon: Icon }) => (
                <NavLink key={to} to={to} className={linkClasses}>
                  <Icon size={18} />
                  {label}
                </NavLink>
              ))}
            </div>
          ))}
        </nav>
        <div className="flex items-center gap-3 lg:border-t lg:pt-4">
          <div className="flex min-w-0 flex-1 items-center gap-3 max-lg:hidden">
            <Initial name={nameOf(admin)} />
            <div className="min-w-0">
              <p className="truncate font-semibold">{nameOf(admin)}</p>
              <p className="truncate text-xs text-muted">{admin.email}</p>
            </div>
          </div>
          <ActionButton look="quiet" icon={LogOut} aria-label="Sign out" title="Sign out" run={signOut} />
        </div>
      </aside>
      <main className="mx-auto max-w-6xl p-4 pb-24 lg:px-8 lg:pt-7">
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  )
}
