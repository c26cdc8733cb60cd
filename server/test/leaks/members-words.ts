import { comments, posts } from '../../src/db/schema/community'
import { answers, questions } from '../../src/db/schema/questions'

export async function plantMembersWords({ insert, marker, now, author, expert }) {
  const hers = { userId: author.id, createdAt: now }
  const question = await insert(questions, {
    ...hers,
    title: marker,
    body: marker,
    topic: 'Money',
    anonymous: false,
    state: 'answered',
  })
  await insert(answers, { questionId: question.id, expertId: expert.id, body: marker, createdAt: now })
  const post = await insert(posts, { ...hers, kind: 'idea', text: marker, imageKeys: [marker] })
  await insert(comments, { ...hers, postId: post.id, text: marker })
}
