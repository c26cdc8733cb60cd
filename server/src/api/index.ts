import { accountRoutes } from './account/account'
import { deletionRoutes } from './account/deletion'
import { subscriptionRoutes } from './account/subscription'
import { adminApplicationRoutes } from './admin/applications'
import { jobImportRoutes } from './admin/job-import'
import { adminLiveRoutes } from './admin/live'
import { adminMemberRoutes } from './admin/members'
import { moderationRoutes } from './admin/moderation'
import { publishingRoutes } from './admin/publishing'
import { consoleSignInRoutes } from './admin/sign-in'
import { adminUploadRoutes } from './admin/uploads'
import { inboxRoutes } from './expert/inbox'
import { encoderRoutes, hostRoutes } from './expert/live'
import { healthRoutes } from './health'
import { commentRoutes } from './member/comments'
import { chatRoutes } from './member/chat'
import { communityRoutes } from './member/community'
import { fileRoutes } from './member/files'
import { jobRoutes } from './member/jobs'
import { learnRoutes } from './member/learn'
import { liveRoutes } from './member/live'
import { mediaRoutes } from './member/media'
import { questionRoutes } from './member/questions'
import { safetyRoutes } from './member/safety'
import { uploadRoutes } from './member/uploads'
import { streamRoutes } from './member/stream'
import type { Routes } from './routes'
import { webRoutes } from './web'

export const areas: Routes[] = [
  healthRoutes,
  webRoutes,

  accountRoutes,
  subscriptionRoutes,

  consoleSignInRoutes,
  adminMemberRoutes,
  publishingRoutes,
  adminUploadRoutes,
  jobImportRoutes,
  adminApplicationRoutes,

  learnRoutes,
  jobRoutes,
  mediaRoutes,
  fileRoutes,

  liveRoutes,
  chatRoutes,
  streamRoutes,
  hostRoutes,
  encoderRoutes,
  adminLiveRoutes,

  questionRoutes,
  inboxRoutes,
  communityRoutes,
  commentRoutes,
  uploadRoutes,
  safetyRoutes,
  moderationRoutes,
  deletionRoutes,
]
