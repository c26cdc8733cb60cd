import { Compass, TriangleAlert } from 'lucide-react'
import { createBrowserRouter } from 'react-router'
import { ApplicationsPage } from '@/components/features/applications/ApplicationsPage'
import { CourseEditor, CoursesPage } from '@/components/features/catalogue/Courses'
import { JobEditor, JobsPage } from '@/components/features/catalogue/Jobs'
import { MediaEditor, MediaPage } from '@/components/features/catalogue/Media'
import { ImportPage } from '@/components/features/job-import/ImportPage'
import { SessionEditor } from '@/components/features/live/SessionEditor'
import { SessionsPage } from '@/components/features/live/SessionsPage'
import { MemberPage } from '@/components/features/members/MemberPage'
import { MembersPage } from '@/components/features/members/MembersPage'
import { ModerationPage } from '@/components/features/moderation/ModerationPage'
import { OverviewPage } from '@/components/features/overview/OverviewPage'
import { Entrance } from '@/components/features/sign-in/Entrance'
import { WithRecord } from '@/components/layout/WithRecord'
import { Button, LinkButton } from '@/components/ui/Button'
import { Empty } from '@/components/ui/States'
import { courses, jobs, mediaItems } from '@/services/catalogue'
import { sessions } from '@/services/live'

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
          { path: 'courses', element: <CoursesPage /> },
          { path: 'courses/new', element: <CourseEditor /> },
          {
            path: 'courses/:id',
            element: <WithRecord of={courses} show={(course) => <CourseEditor course={course} />} />,
          },
          { path: 'live', element: <SessionsPage /> },
          { path: 'live/new', element: <SessionEditor /> },
          {
            path: 'live/:id',
            element: <WithRecord of={sessions} show={(session) => <SessionEditor session={session} />} />,
          },
          { path: 'jobs', element: <JobsPage /> },
          { path: 'jobs/new', element: <JobEditor /> },
          { path: 'jobs/import', element: <ImportPage /> },
          { path: 'jobs/:id', element: <WithRecord of={jobs} show={(job) => <JobEditor job={job} />} /> },
          {
            path: 'jobs/:id/applications',
            element: <WithRecord of={jobs} show={(job) => <ApplicationsPage job={job} />} />,
          },
          { path: 'media', element: <MediaPage /> },
          { path: 'media/new', element: <MediaEditor /> },
          {
            path: 'media/:id',
            element: <WithRecord of={mediaItems} show={(item) => <MediaEditor item={item} />} />,
          },
          { path: '*', element: notFound },
        ],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  )
