import type { CourseOutline, Lesson } from '@wlj/contract/learn'
import { View } from 'react-native'
import { LockMark } from '@/components/layout/RoomCard'
import { Fact } from '@/components/ui/Badge'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'
import { formatMinutes } from '@/src/lib/format'

export function LessonFacts({ kind, minutes }: Pick<Lesson, 'kind' | 'minutes'>) {
  return (
    <Fact
      icon={kind === 'video' ? 'play-circle' : 'file-text'}
      label={`${t(`learn.lessonKinds.${kind}`)} · ${formatMinutes(minutes)}`}
    />
  )
}

type Props = {
  lesson: CourseOutline['lessons'][number]
  position: number
  done: boolean
  onPress: () => void
}

/** A line of the outline. A preview has only the title. */
export function LessonRow({ lesson, position, done, onPress }: Props) {
  const open = 'kind' in lesson
  const name = done ? t('learn.doneLabel', { name: lesson.title }) : lesson.title
  return (
    <Touchable
      gentle
      label={open ? name : t('gate.lockedLabel', { name })}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View
        className={classes(
          'min-h-11 min-w-11 items-center justify-center rounded-full',
          done ? 'bg-accent-from' : 'bg-field',
        )}
      >
        {done ? (
          <Icon name="check" tone="onAccent" />
        ) : (
          <Text variant="strong" tone="muted">
            {position}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{lesson.title}</Text>
        {open && <LessonFacts kind={lesson.kind} minutes={lesson.minutes} />}
      </View>
      {open ? <Icon name="chevron-right" tone="muted" /> : <LockMark />}
    </Touchable>
  )
}
