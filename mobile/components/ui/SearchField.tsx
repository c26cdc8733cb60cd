import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { t } from '@/src/i18n'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { Input } from './Input'

type Props = {
  label: string
  /** The search in force. Setting it to '' empties the field. */
  value: string
  /** Called with trimmed text, once she pauses. */
  onSearch: (text: string) => void
  pause?: number
}

export function SearchField({ label, value, onSearch, pause = 300 }: Props) {
  const [typed, setTyped] = useState(value)
  const [shownFor, setShownFor] = useState(value)
  if (value !== shownFor) {
    setShownFor(value)
    if (value === '' && typed.trim() !== '') setTyped('')
  }

  const search = useEffectEvent(() => typed.trim() !== value && onSearch(typed.trim()))
  useEffect(() => {
    const timer = setTimeout(() => search(), pause)
    return () => clearTimeout(timer)
  }, [typed, pause])

  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={typed}
        onChangeText={setTyped}
        inputMode="search"
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        style={{ height: 52 }}
        outlineStyle={{ borderRadius: 16 }}
        contentStyle={{ paddingLeft: 46, paddingRight: 46 }}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" tone="muted" />
      </View>
      {typed !== '' && (
        <View className="absolute right-1">
          <IconButton
            bare
            icon="x"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => setTyped('')}
          />
        </View>
      )}
    </View>
  )
}
