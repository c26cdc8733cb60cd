import { countryNames } from '@wlj/contract/countries'
import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { FlatList } from 'react-native'
import { Field, type Bound } from '@/components/ui/form/Field'
import { Icon } from '@/components/ui/Icon'
import { SearchField } from '@/components/ui/SearchField'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { t } from '@/src/i18n'
import { classes } from '@/src/lib/classes'

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

const countries = Object.entries(countryNames)
  .map(([code, name]) => ({ code, name, key: folded(name) }))
  .sort((a, b) => (a.key < b.key ? -1 : 1))

/** Names that start with the search come first: "in" finds India before Argentina. */
function countriesMatching(search: string) {
  const sought = folded(search)
  return [
    ...countries.filter(({ key }) => key.startsWith(sought)),
    ...countries.filter(({ key }) => key.indexOf(sought) > 0),
  ]
}

export function CountryField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const [choosing, setChoosing] = useState(false)
  const chosen = countryNames[field.value]
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Touchable
        gentle
        label={chosen ? `${label}: ${chosen}` : label}
        onPress={() => setChoosing(true)}
        className={classes(
          'min-h-[60px] flex-row items-center gap-3 rounded-field border-2 bg-field px-3.5',
          fieldState.error ? 'border-danger' : 'border-field',
        )}
      >
        <Text tone={chosen ? 'ink' : 'muted'} className="flex-1">
          {chosen ?? t('account.profile.chooseCountry')}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {choosing && (
        <Sheet tall title={t('account.profile.chooseCountry')} onClose={() => setChoosing(false)}>
          <CountryList
            chosen={field.value}
            onChoose={(code) => {
              field.onChange(code)
              setChoosing(false)
            }}
          />
        </Sheet>
      )}
    </Field>
  )
}

function CountryList({ chosen, onChoose }: { chosen?: string; onChoose: (code: string) => void }) {
  const [search, setSearch] = useState('')
  return (
    <>
      <SearchField
        label={t('account.profile.searchCountries')}
        value={search}
        onSearch={setSearch}
        pause={0}
      />
      <FlatList
        data={countriesMatching(search)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={<Text tone="muted">{t('account.profile.noCountry')}</Text>}
        renderItem={({ item: { code, name } }) => (
          <Touchable
            gentle
            label={name}
            onPress={() => onChoose(code)}
            className="min-h-12 flex-row items-center gap-3 px-1"
          >
            <Text tone={code === chosen ? 'accent' : 'ink'} className="flex-1 font-medium">
              {name}
            </Text>
            {code === chosen && <Icon name="check" tone="accent" />}
          </Touchable>
        )}
      />
    </>
  )
}
