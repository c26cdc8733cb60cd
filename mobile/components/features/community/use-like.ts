import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query'
import type { Post } from '@wlj/contract/community'
import type { Page } from '@wlj/contract/pages'
import { setLiked } from '@/src/services/community'

/** Shows her tap at once, and writes the answer into every copy of the post without fetching the feed again. */
export function useLike({ id, ...post }: Post) {
  const client = useQueryClient()
  const like = useMutation({
    mutationFn: (liked: boolean) => setLiked(id, liked),
    // Quick taps reach the server in the order that she made them.
    scope: { id },
    onSuccess(answer) {
      const update = (other: Post) => (other.id === id ? { ...other, ...answer } : other)
      client.setQueriesData<Post | InfiniteData<Page<Post>>>({ queryKey: ['posts'] }, (data) =>
        data && 'pages' in data
          ? { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })) }
          : data && update(data),
      )
    },
  })
  const liked = like.isPending ? like.variables : post.liked
  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    toggle: () => like.mutate(!liked),
  }
}
