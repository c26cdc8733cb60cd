import { useQueryClient } from '@tanstack/react-query'

/** The first word of each query key that holds what members wrote, or whom she blocked. */
const subjects = ['posts', 'comments', 'questions', 'blocked']

/** One change can show in all of them: a block hides posts and questions, and a comment moves its post's count. */
export function useRefreshWords() {
  const client = useQueryClient()
  return () =>
    void client.invalidateQueries({ predicate: ({ queryKey }) => subjects.includes(String(queryKey[0])) })
}
