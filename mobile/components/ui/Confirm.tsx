import { ScrollView } from 'react-native'
import { create } from 'zustand'
import { t } from '@/src/i18n'
import { onSignOut } from '@/src/stores/login'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

type Question = { title: string; message: string; action: string; cancel?: string; destructive?: boolean }

const useQuestion = create<{ asking: (Question & { resolve: (agreed: boolean) => void }) | null }>(() => ({
  asking: null,
}))

function answer(agreed: boolean) {
  useQuestion.getState().asking?.resolve(agreed)
  useQuestion.setState({ asking: null })
}

onSignOut(() => answer(false))

/** Asks before something that cannot be undone. `Alert` would do nothing on web. */
export function confirm(question: Question) {
  answer(false)
  return new Promise<boolean>((resolve) => useQuestion.setState({ asking: { ...question, resolve } }))
}

export function ConfirmHost() {
  const asking = useQuestion((state) => state.asking)
  if (!asking) return null
  return (
    <Sheet title={asking.title} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={{ gap: 12 }}>
        <Text tone="muted" className="pb-2">
          {asking.message}
        </Text>
        <Button
          label={asking.action}
          variant={asking.destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={asking.cancel ?? t('common.cancel')} variant="outline" onPress={() => answer(false)} />
      </ScrollView>
    </Sheet>
  )
}
