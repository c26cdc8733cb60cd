import { communityLimits, postKinds } from '@wlj/contract/community'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { ChoiceField } from '@/components/ui/form/ChoiceField'
import { TextField } from '@/components/ui/form/TextField'
import { t } from '@/src/i18n'

export const kindIcons = { self: 'smile', business: 'shopping-bag', idea: 'zap', interest: 'star' } as const

const kinds = postKinds.map((kind) => ({
  value: kind,
  label: t(`community.kinds.${kind}`),
  icon: kindIcons[kind],
}))

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  kind: FieldPath<Values>
  text: FieldPath<Values>
}

export function PostFields<Values extends FieldValues, Output>({
  control,
  kind,
  text,
}: Props<Values, Output>) {
  return (
    <>
      <ChoiceField control={control} name={kind} label={t('community.kind')} choices={kinds} />
      <TextField
        multiline
        control={control}
        name={text}
        label={t('community.text')}
        placeholder={t('community.textExample')}
        most={communityLimits.postText}
      />
    </>
  )
}
