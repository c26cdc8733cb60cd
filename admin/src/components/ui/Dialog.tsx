import { useMutation } from '@tanstack/react-query'
import { useId, useState, type ReactNode } from 'react'
import { announce } from '@/lib/toast'
import { Button, type Action, type ButtonProps } from './Button'
import { Notice } from './Notice'

function showModal(dialog: HTMLDialogElement) {
  dialog.showModal()
  // Closing, unlike removal, gives the focus back to the button that opened it.
  return () => dialog.close()
}

/** Open for as long as it is rendered. The browser traps the focus and closes it on Escape. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string
  onClose: () => void
  children: ReactNode
}) {
  const titleId = useId()
  return (
    <dialog
      ref={showModal}
      onClose={({ currentTarget }) => currentTarget.open || onClose()}
      aria-labelledby={titleId}
      className="!m-auto w-[32rem] rounded-3xl border bg-card p-6 text-left text-sm font-normal text-ink shadow-2xl backdrop:bg-black/60"
    >
      <h2 id={titleId} className="mb-2 text-xl font-extrabold tracking-tight">
        {title}
      </h2>
      <div className="space-y-4">{children}</div>
    </dialog>
  )
}

export const DialogButtons = ({ children }: { children: ReactNode }) => (
  <div className="flex flex-wrap justify-end gap-3 pt-2">{children}</div>
)

interface Question extends Action {
  title: string
  /** The label of the button that does it. */
  confirm: string
  look?: ButtonProps['look']
  disabled?: boolean
  children: ReactNode
}

/** Asks before an action. A refusal shows in place, and the dialog stays. */
export function ConfirmDialog({
  title,
  confirm,
  look,
  disabled,
  run,
  done,
  onClose,
  children,
}: Question & { onClose: () => void }) {
  const action = useMutation({ mutationFn: run, onSuccess: () => done && announce(done) })
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      {action.error && <Notice tone="danger">{action.error.message}</Notice>}
      <DialogButtons>
        <Button onClick={onClose}>Go back</Button>
        <Button
          look={look === 'danger' ? look : 'primary'}
          disabled={disabled}
          busy={action.isPending}
          onClick={() => action.mutate(undefined, { onSuccess: onClose })}
        >
          {confirm}
        </Button>
      </DialogButtons>
    </Dialog>
  )
}

export function ConfirmButton({ icon, children, ...question }: Question & Pick<ButtonProps, 'icon'>) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button look={question.look} icon={icon} onClick={() => setAsking(true)}>
        {question.confirm}
      </Button>
      {asking && (
        <ConfirmDialog {...question} onClose={() => setAsking(false)}>
          <p className="text-muted">{children}</p>
        </ConfirmDialog>
      )}
    </>
  )
}
