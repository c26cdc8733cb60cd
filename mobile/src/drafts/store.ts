import { create } from 'zustand'
import { t } from '@/src/i18n'
import { keptPhotos } from '@/src/platform/kept-photos'
import { useLogin, type ActiveLogin } from '@/src/stores/login'
import { showToast } from '@/src/stores/toast'

export type Draft<Values = object> = {
  id: string
  kind: string
  /** A form's values, as JSON. If it has `photos`, they name kept photos, which go when the draft does. */
  values: Values
  /** Sent with every try, so the server can tell a retry from a second one. */
  clientId: string
  /** She has pressed Send, so it shows as "Not sent" until the server has it. */
  submitted: boolean
  /** Why the last try failed. After a refusal, trying again would not help. */
  failure?: { reason: string; refused: boolean }
}

const storageKey = 'drafts'

/** Whoever is signed in: her drafts, oldest first, and the ids of those on their way. */
export const useDrafts = create(() => ({ drafts: [] as Draft[], sending: [] as string[] }))

export const findDraft = <Values = object>(id: string) =>
  useDrafts.getState().drafts.find((draft) => draft.id === id) as Draft<Values> | undefined

const photosOf = ({ values }: Draft) => (values as { photos?: string[] }).photos ?? []

/** One that stays behind is cleared at the next start. */
export const removePhotos = (names: string[]) => Promise.allSettled(names.map(keptPhotos.remove))

let loading = Promise.resolve()

async function load(login: ActiveLogin | null) {
  useDrafts.setState({ drafts: [], sending: [] })
  const photos = await keptPhotos.names().catch(() => [])
  const saved = (await login?.storage.get<Draft[]>(storageKey)) ?? []
  if (useLogin.getState().login !== login) return

  useDrafts.setState(({ drafts }) => ({ drafts: [...saved.filter(({ id }) => !findDraft(id)), ...drafts] }))
  const inUse = useDrafts.getState().drafts.flatMap(photosOf)
  await removePhotos(photos.filter((name) => !inUse.includes(name)))
}

useLogin.subscribe(({ login }) => void (loading = load(login)))

async function change(next: (drafts: Draft[]) => Draft[]) {
  const { login } = useLogin.getState()
  if (!login) return
  useDrafts.setState(({ drafts }) => ({ drafts: next(drafts) }))
  await loading
  await login.storage
    .set(storageKey, useDrafts.getState().drafts)
    .catch(() => showToast(t('drafts.notSaved')))
}

export const saveDraft = (draft: Draft) =>
  change((drafts) =>
    findDraft(draft.id) ? drafts.map((one) => (one.id === draft.id ? draft : one)) : [...drafts, draft],
  )

export const updateDraft = (id: string, fields: Partial<Draft>) =>
  change((drafts) => drafts.map((draft) => (draft.id === id ? { ...draft, ...fields } : draft)))

export async function discardDraft(id: string) {
  const draft = findDraft(id)
  await change((drafts) => drafts.filter((one) => one.id !== id))
  if (draft) await removePhotos(photosOf(draft))
}
