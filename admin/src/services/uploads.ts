import { uploadLimits, type UploadedFile } from '@wlj/contract/admin/catalogue'
import { useIsMutating, useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { http } from './http'

export const uploadKinds = { video: 'an MP4 or WebM video', audio: 'an MP3, M4A or AAC recording' }
export type UploadKind = keyof typeof uploadKinds

export const typesOf = (kind: UploadKind) => uploadLimits.types.filter((type) => type.startsWith(kind))
export const largestUpload = `${uploadLimits.bytes / 1024 ** 3} GB`

const mutationKey = ['upload']
export const useIsUploading = () => useIsMutating({ mutationKey }) > 0

/** The browser streams the file from disk. Leaving the page, or `cancel`, stops it. */
export function useUpload(kind: UploadKind, onUploaded: (key: string) => void) {
  const [progress, setProgress] = useState(0)
  const running = useRef<AbortController>(null)
  useEffect(() => () => running.current?.abort(), [])

  const upload = useMutation({
    mutationKey,
    async mutationFn(file: File) {
      if (!typesOf(kind).includes(file.type)) throw new Error(`Choose ${uploadKinds[kind]}`)
      if (file.size > uploadLimits.bytes) throw new Error(`Choose a file of at most ${largestUpload}`)
      running.current = new AbortController()
      setProgress(0)
      const { data } = await http.post<UploadedFile>('/admin/uploads', file, {
        headers: { 'content-type': file.type },
        timeout: 0,
        signal: running.current.signal,
        onUploadProgress: (sent) => setProgress(sent.progress ?? 0),
      })
      return data.key
    },
    onSuccess: (key) => onUploaded(key),
  })

  function cancel() {
    running.current?.abort()
    upload.reset()
  }
  return { upload, progress, cancel }
}
