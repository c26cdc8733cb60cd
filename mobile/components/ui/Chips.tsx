import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Chip as PaperChip } from 'react-native-paper'
import { haptics } from '@/src/platform/haptics'
import { usePalette } from '@/src/theme/palette'
import { fonts, gutter } from '@/src/theme/tokens'
import { Icon, type IconName } from './Icon'

type ChipProps = {
  label: string
  onPress: () => void
  selected?: boolean
  icon?: IconName
  /** What a screen reader says, where the label is not enough. */
  spoken?: string
}

export function Chip({ label, onPress, selected = false, icon, spoken }: ChipProps) {
  const palette = usePalette()
  const tone = selected ? 'onAccent' : 'ink'
  return (
    <PaperChip
      selected={selected}
      showSelectedCheck={false}
      accessibilityLabel={spoken ?? label}
      icon={
        icon &&
        (() => (
          <View className="ml-1.5">
            <Icon name={icon} size={16} tone={tone} />
          </View>
        ))
      }
      onPress={() => {
        haptics.tap()
        onPress()
      }}
      style={{
        borderRadius: 22,
        maxWidth: '100%',
        backgroundColor: selected ? palette.accentFrom : palette.field,
      }}
      textStyle={{ color: palette[tone], fontFamily: fonts.semibold, marginVertical: 12 }}
    >
      {label}
    </PaperChip>
  )
}

/** Chips that scroll sideways, out to the screen's edges. */
export function ChipRail({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: gutter, gap: 8 }}
    >
      {children}
    </ScrollView>
  )
}

export type Choice<Value> = { value: Value; label: string; icon?: IconName }

type ChoicesProps<Value> = {
  choices: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** One chip for each choice, with one selected. Put it in a `ChipRail` or a wrapping row. */
export function Choices<Value>({ choices, value, onChange }: ChoicesProps<Value>) {
  return choices.map((choice) => (
    <Chip
      key={choice.label}
      label={choice.label}
      icon={choice.icon}
      selected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ))
}
