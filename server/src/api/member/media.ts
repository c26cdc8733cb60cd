import { IdParams } from '@wlj/contract/fields'
import { MediaItemDetail, MediaItemPage, MediaQuery, SavedMark } from '@wlj/contract/media'
import {
  findMediaItem,
  findSavedMark,
  listMediaItems,
  listSavedItems,
  saveItem,
  unsaveItem,
} from '../../services/media/items'
import type { Routes } from '../routes'

const list = { querystring: MediaQuery, response: { 200: MediaItemPage } }
const mark = { params: IdParams, response: { 200: SavedMark } }

export const mediaRoutes: Routes = (api, ctx) => {
  api.get(
    '/media-items',
    { config: { access: 'preview', cached: true }, schema: list },
    async ({ query, locked }) => ({ ...(await listMediaItems(ctx, query)), locked }),
  )

  api.get(
    '/media-items/:id',
    {
      config: { access: 'preview', cached: true },
      schema: { params: IdParams, response: { 200: MediaItemDetail } },
    },
    async ({ params, locked }) => ({ ...(await findMediaItem(ctx, params.id)), locked }),
  )

  api.get(
    '/me/saved-items',
    { config: { access: 'preview' }, schema: list },
    async ({ viewer, query, locked }) => ({ ...(await listSavedItems(ctx, viewer.userId, query)), locked }),
  )

  api.get('/media-items/:id/saved', { config: { access: 'account' }, schema: mark }, ({ viewer, params }) =>
    findSavedMark(ctx, viewer.userId, params.id),
  )
  api.put('/media-items/:id/saved', { config: { access: 'paid' }, schema: mark }, ({ viewer, params }) =>
    saveItem(ctx, viewer.userId, params.id),
  )
  api.delete(
    '/media-items/:id/saved',
    { config: { access: 'account' }, schema: mark },
    ({ viewer, params }) => unsaveItem(ctx, viewer.userId, params.id),
  )
}
