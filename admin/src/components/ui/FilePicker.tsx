import { Upload } from 'lucide-react'
import type { ComponentProps } from 'react'
import { buttonClasses } from './Button'

type Props = ComponentProps<'input'> & { label: string; onPick: (file: File) => void }

export function FilePicker({ label, onPick, ...input }: Props) {
  return (
    <label
      className={buttonClasses(
        'secondary',
        'relative cursor-pointer outline-2 outline-offset-2 outline-accent has-[:focus-visible]:outline',
      )}
    >
      <Upload size={16} />
      {label}
      <input
        {...input}
        type="file"
        className="sr-only"
        onChange={({ target }) => {
          if (target.files?.[0]) onPick(target.files[0])
          // So that choosing the same file again, once it is corrected, counts as a change.
          target.value = ''
        }}
      />
    </label>
  )
}
