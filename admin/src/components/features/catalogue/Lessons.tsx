import type { CourseInput } from '@wlj/contract/admin/catalogue'
import { lessonKinds } from '@wlj/contract/learn'
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react'
import { useState } from 'react'
import { useFieldArray, useFormState } from 'react-hook-form'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Dialog, DialogButtons } from '@/components/ui/Dialog'
import { Notice } from '@/components/ui/Notice'
import { blankContent, ContentFields } from './ContentFields'

export function Lessons() {
  // Rows get a `key` of their own, so that a lesson's `id`, which members' progress points at, is left alone.
  const { fields, append, swap, remove } = useFieldArray<CourseInput, 'lessons', 'key'>({
    name: 'lessons',
    keyName: 'key',
  })
  const { errors } = useFormState<CourseInput>()
  const [removing, setRemoving] = useState<number>()
  const problem = errors.lessons?.root?.message ?? errors.lessons?.message
  const keep = () => setRemoving(undefined)

  return (
    <>
      {fields.map(({ key }, index) => (
        <Card
          key={key}
          title={`Lesson ${index + 1}`}
          aside={
            <div className="-my-2 flex">
              <Button
                look="quiet"
                icon={ArrowUp}
                aria-label="Move up"
                disabled={index === 0}
                onClick={() => swap(index, index - 1)}
              />
              <Button
                look="quiet"
                icon={ArrowDown}
                aria-label="Move down"
                disabled={index === fields.length - 1}
                onClick={() => swap(index, index + 1)}
              />
              <Button
                look="quiet"
                icon={Trash2}
                aria-label="Remove lesson"
                onClick={() => setRemoving(index)}
              />
            </div>
          }
        >
          <div className="grid gap-5 sm:grid-cols-2">
            <ContentFields kinds={lessonKinds} at={`lessons.${index}.`} />
          </div>
        </Card>
      ))}
      {problem && <Notice tone="danger">{problem}</Notice>}
      <Button
        icon={Plus}
        className="w-full border-dashed"
        onClick={() => append({ ...blankContent, kind: 'text' })}
      >
        Add a lesson
      </Button>
      {removing !== undefined && (
        <Dialog title={`Remove lesson ${removing + 1}?`} onClose={keep}>
          <p className="text-muted">
            It goes when you save, with members’ progress on it. Certificates already earned stay.
          </p>
          <DialogButtons>
            <Button onClick={keep}>Keep it</Button>
            <Button
              look="danger"
              onClick={() => {
                remove(removing)
                keep()
              }}
            >
              Remove
            </Button>
          </DialogButtons>
        </Dialog>
      )}
    </>
  )
}
