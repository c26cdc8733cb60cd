import { useWatch } from 'react-hook-form'
import { Field, SelectField } from '@/components/ui/form/fields'
import { UploadField } from '@/components/ui/form/UploadField'

export const blankContent = { title: '', minutes: 5, body: null, mediaKey: null }

/** What a lesson and a media item share. `at` is the path to it in the form. */
export function ContentFields({ kinds, at = '' }: { kinds: readonly string[]; at?: string }) {
  const kind: string = useWatch({ name: `${at}kind` })
  const written = kind === 'text' || kind === 'article'
  return (
    <>
      <Field name={`${at}title`} label="Title" wide />
      <SelectField name={`${at}kind`} label="Kind" options={kinds} />
      <Field name={`${at}minutes`} label="Minutes" as="number" />
      {!written && (
        <UploadField name={`${at}mediaKey`} label="File" kind={kind === 'podcast' ? 'audio' : 'video'} />
      )}
      <Field
        name={`${at}body`}
        label={written ? 'Text' : 'Notes (optional)'}
        rows={written ? 8 : 3}
        hint="Plain text. Leave an empty line between paragraphs."
      />
    </>
  )
}
