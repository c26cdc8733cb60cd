import { SECOND } from '@wlj/contract/time'
import { X } from 'lucide-react'
import { useEffect } from 'react'
import { toast } from '@/lib/toast'
import { Button } from './Button'
import { Notice } from './Notice'

/** Good news goes by itself. A failure stays until it is dismissed or replaced. */
export function Toast() {
  const shown = toast.useValue()
  useEffect(() => {
    if (!shown || shown.failed) return
    const timer = setTimeout(() => toast.set(null), 5 * SECOND)
    return () => clearTimeout(timer)
  }, [shown])

  return (
    <div
      aria-live="polite"
      className="fixed bottom-6 left-1/2 z-10 w-max max-w-[min(32rem,90vw)] -translate-x-1/2"
    >
      {shown && (
        <div className="flex items-center gap-1 rounded-3xl border bg-card p-2 shadow-xl">
          <Notice tone={shown.failed ? 'danger' : 'good'}>{shown.text}</Notice>
          <Button look="quiet" icon={X} aria-label="Dismiss" onClick={() => toast.set(null)} />
        </div>
      )}
    </div>
  )
}
