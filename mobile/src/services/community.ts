import type {
  Comment,
  CommentEdit,
  CommentInput,
  CommentPage,
  Like,
  OwnPostPage,
  Post,
  PostDetail,
  PostEdit,
  PostInput,
  PostPage,
  Upload,
} from '@wlj/contract/community'
import type { PageQuery } from '@wlj/contract/pages'
import { MINUTE } from '@wlj/contract/time'
import { http } from './http'

export const listPosts = (query: PageQuery) => http.get<PostPage>('/posts', query)
export const listOwnPosts = (query: PageQuery) => http.get<OwnPostPage>('/me/posts', query)
export const getPost = (id: string) => http.get<PostDetail>(`/posts/${id}`)
export const createPost = (post: PostInput) => http.post<Post>('/posts', post)
export const editPost = (id: string, edit: PostEdit) => http.put<Post>(`/posts/${id}`, edit)
export const deletePost = (id: string) => http.delete(`/posts/${id}`)
export const setLiked = (id: string, liked: boolean) =>
  http[liked ? 'put' : 'delete']<Like>(`/posts/${id}/like`)

/** On a slow network a photo needs longer than the ten seconds that other calls get. */
export const uploadImage = (jpeg: ArrayBuffer) =>
  http.post<Upload>('/uploads', jpeg, { headers: { 'Content-Type': 'image/jpeg' }, timeout: MINUTE })

export const listComments = (postId: string, query: PageQuery) =>
  http.get<CommentPage>(`/posts/${postId}/comments`, query)
export const listOwnComments = (query: PageQuery) => http.get<CommentPage>('/me/comments', query)
export const addComment = (postId: string, comment: CommentInput) =>
  http.post<Comment>(`/posts/${postId}/comments`, comment)
export const editComment = (id: string, edit: CommentEdit) => http.put<Comment>(`/comments/${id}`, edit)
export const deleteComment = (id: string) => http.delete(`/comments/${id}`)
