import { TextInput, type TextInputProps } from 'react-native-paper'
import { usePalette } from '@/src/theme/palette'
import { fonts } from '@/src/theme/tokens'

export type InputProps = Omit<TextInputProps, 'label' | 'mode' | 'theme'> & { label: string }

/** Paper's input in our look. The label is for screen readers; `Field` draws a visible one. */
export function Input({ label, multiline, style, contentStyle, outlineStyle, ...props }: InputProps) {
  const palette = usePalette()
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      multiline={multiline}
      outlineColor={palette.field}
      placeholderTextColor={palette.muted}
      outlineStyle={[{ borderRadius: 20 }, outlineStyle]}
      style={[{ backgroundColor: palette.field }, !multiline && { height: 60 }, style]}
      contentStyle={[
        { fontFamily: fonts.normal },
        multiline && { minHeight: 132, paddingTop: 16, paddingBottom: 16 },
        contentStyle,
      ]}
      {...props}
    />
  )
}
