import { Compass, TriangleAlert } from 'lucide-react'
import { createBrowserRouter } from 'react-router'
import { MemberPage } from '@/components/features/members/MemberPage'
import { MembersPage } from '@/components/features/members/MembersPage'
import { ModerationPage } from '@/components/features/moderation/ModerationPage'
import { OverviewPage } from '@/components/features/overview/OverviewPage'
import { Entrance } from '@/components/features/sign-in/Entrance'
import { Button, LinkButton } from '@/components/ui/Button'
import { Empty } from '@/components/ui/States'

const notFound = (
  <Empty
    icon={Compass}
    title="There is no such page"
    hint="The address may be mistyped."
    action={<LinkButton to="/">Go to the overview</LinkButton>}
  />
)

const crashed = (
  <Empty
    icon={TriangleAlert}
    tone="danger"
    title="This page could not be shown"
    hint="Reloading usually helps."
    action={<Button onClick={() => location.reload()}>Reload</Button>}
  />
)

export const createRouter = () =>
  createBrowserRouter(
    [
      {
        element: <Entrance />,
        errorElement: crashed,
        children: [
          { index: true, element: <OverviewPage /> },
          { path: 'members', element: <MembersPage /> },
          { path: 'members/:id', element: <MemberPage /> },
          { path: 'moderation', element: <ModerationPage /> },
          { path: '*', element: notFound },
        ],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  )
