import { CircleCheck } from 'lucide-react'
import { largestUpload, typesOf, uploadKinds, useUpload, type UploadKind } from '@/services/uploads'
import { Button } from '../Button'
import { FilePicker } from '../FilePicker'
import { useField, type FieldProps } from './fields'

/** Its value is the key of a file, which is uploaded as soon as it is chosen. */
export function UploadField({ kind, ...props }: FieldProps & { kind: UploadKind }) {
  const hint = `Choose ${uploadKinds[kind]} of up to ${largestUpload}.`
  const { value, onChange, control, frame } = useField({ hint, wide: true, ...props })
  const { upload, progress, cancel } = useUpload(kind, onChange)
  const percent = Math.round(progress * 100)

  return frame(
    <div className="flex flex-wrap items-center gap-3 rounded-2xl border border-dashed p-3">
      {upload.isPending ? (
        <>
          <div className="min-w-0 flex-1 space-y-2 pl-2">
            <p className="truncate">
              {percent}% of {upload.variables.name}
            </p>
            <div
              role="progressbar"
              aria-label="Upload"
              aria-valuenow={percent}
              className="h-1.5 rounded-full bg-line"
            >
              <div
                className="h-full rounded-full bg-accent motion-safe:transition-[width]"
                style={{ width: `${percent}%` }}
              />
            </div>
          </div>
          <Button onClick={cancel}>Stop</Button>
        </>
      ) : (
        <>
          <FilePicker
            {...control}
            label={value ? 'Replace' : 'Choose a file'}
            accept={typesOf(kind).join()}
            onPick={upload.mutate}
          />
          {value && (
            <>
              <p className="flex min-w-0 flex-1 items-center gap-2">
                <CircleCheck size={16} className="shrink-0 text-accent" />
                <span className="truncate">
                  {upload.isSuccess ? `${upload.variables.name} is uploaded` : 'A file is attached'}
                </span>
              </p>
              <Button look="quiet" onClick={() => onChange(null)}>
                Remove file
              </Button>
            </>
          )}
        </>
      )}
    </div>,
    upload.error?.message,
  )
}
