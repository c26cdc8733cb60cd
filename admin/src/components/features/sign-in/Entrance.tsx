import { linkLifeMinutes } from '@wlj/contract/admin/sign-in'
import type { ReactNode } from 'react'
import { Brand } from '@/components/layout/Brand'
import { Shell } from '@/components/layout/Shell'
import { ActionButton } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Loaded, Skeleton } from '@/components/ui/States'
import { loginToken } from '@/services/login'
import { linkAttempt, signOut, useMe } from '@/services/sign-in'

/** The console for an admin, and for anyone else the way to become one. */
export function Entrance() {
  const token = loginToken.useValue()
  const { opening, problem } = linkAttempt.useValue()
  if (opening) return <Skeleton />
  if (token) return <SignedIn />

  return (
    <Doorway title="Sign in with a link">
      {problem && <Notice tone="danger">{problem}</Notice>}
      <p className="text-muted">
        The console has no password. Run this where the server runs, and open the link that it prints.
      </p>
      <code className="block rounded-xl bg-field px-4 py-3 text-[13px]">
        women-learning-jobs admin-link YOUR_EMAIL
      </code>
      <p className="text-muted">
        A link works once, within {linkLifeMinutes} minutes. The demo prints one each time it starts.
      </p>
    </Doorway>
  )
}

function SignedIn() {
  const me = useMe()
  if (!me.data) return <Loaded query={me}>{() => null}</Loaded>
  if (me.data.role === 'admin' && !me.data.suspendedAt && !me.data.deletionRequestedAt)
    return <Shell admin={me.data} />
  return (
    <Doorway title="You are no longer an admin">
      <p className="text-muted">Another admin can give the role back, under Members.</p>
      <ActionButton run={signOut}>Sign out</ActionButton>
    </Doorway>
  )
}

function Doorway({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="grid min-h-screen place-items-center p-4">
      <Card className="w-full max-w-md space-y-4 p-8">
        <Brand />
        <h1 className="pt-4 text-2xl font-extrabold tracking-tight">{title}</h1>
        {children}
      </Card>
    </main>
  )
}
