import { comments, likes, posts, reports } from '../../src/db/schema/community'
import { answers, questions } from '../../src/db/schema/questions'

export async function plantMembersWords({ insert, marker, now, author, lapsed, expert }) {
  const hers = { userId: author.id, createdAt: now }
  const asked = { ...hers, title: marker, body: marker }
  const question = await insert(questions, { ...asked, topic: 'Money', anonymous: false, state: 'answered' })
  await insert(answers, { questionId: question.id, expertId: expert.id, body: marker, createdAt: now })
  await insert(questions, { ...asked, topic: marker, anonymous: true })

  const post = await insert(posts, { ...hers, kind: 'idea', text: marker, imageKeys: [marker] })
  await insert(posts, { ...hers, kind: 'self', text: marker, imageKeys: [marker], state: 'hidden' })
  await insert(comments, { ...hers, postId: post.id, text: marker })
  await insert(reports, {
    targetType: 'post',
    targetId: post.id,
    reporterId: expert.id,
    reason: marker,
    createdAt: now,
  })

  // What the lapsed member left behind stays hers, and must not carry anyone else's words with it.
  const lapsedOnes = { userId: lapsed.id, createdAt: now }
  await insert(likes, { postId: post.id, userId: lapsed.id })
  await insert(comments, { ...lapsedOnes, postId: post.id, text: 'Her own comment' })
  const own = await insert(posts, { ...lapsedOnes, kind: 'idea', text: 'Her own post', commentCount: 1 })
  await insert(comments, { ...hers, postId: own.id, text: marker })
}
