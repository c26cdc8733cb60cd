import { useQuery } from '@tanstack/react-query'
import { jobModes, jobTypes, type JobQuery } from '@wlj/contract/jobs'
import { Chip, ChipRail } from '@/components/ui/Chips'
import { FilterChip } from '@/components/ui/FilterChip'
import { SearchField } from '@/components/ui/SearchField'
import { t } from '@/src/i18n'
import { listWantedSkills } from '@/src/services/jobs'
import { useMe } from '@/src/services/me'

/** A filter that is off is undefined, so that the unfiltered list has one key in the cache. */
export type JobFilters = Omit<JobQuery, 'cursor' | 'skill'> & { skill?: string[] }

const modes = jobModes.map((mode) => ({ value: mode, label: t(`jobs.modes.${mode}`) }))
const types = jobTypes.map((type) => ({ value: type, label: t(`jobs.types.${type}`) }))

type Props = { filters: JobFilters; onChange: (change: JobFilters) => void }

export function JobFilterBar({
  filters: { q = '', mode, type, flexible, skill: chosen = [] },
  onChange,
}: Props) {
  const choose = (skills: string[]) => onChange({ skill: skills.length > 0 ? skills : undefined })
  return (
    <>
      <SearchField
        label={t('jobs.search')}
        value={q}
        onSearch={(typed) => onChange({ q: typed || undefined })}
      />
      <ChipRail>
        <FilterChip
          label={t('jobs.mode')}
          choices={modes}
          value={mode}
          onChange={(mode) => onChange({ mode })}
        />
        <SkillChip chosen={chosen} onChange={choose} />
        <Chip
          label={t('jobs.flexible')}
          selected={flexible}
          onPress={() => onChange({ flexible: flexible ? undefined : true })}
        />
        <FilterChip
          label={t('jobs.type')}
          choices={types}
          value={type}
          onChange={(type) => onChange({ type })}
        />
      </ChipRail>
      {chosen.length > 1 && (
        <ChipRail>
          {chosen.map((name) => (
            <Chip
              key={name}
              selected
              icon="x"
              label={name}
              spoken={t('common.remove', { name })}
              onPress={() => choose(chosen.filter((other) => other !== name))}
            />
          ))}
        </ChipRail>
      )}
    </>
  )
}

/** Offers her own skills, then those most asked for. She picks one; a certificate can bring several. */
function SkillChip({ chosen, onChange }: { chosen: string[]; onChange: (skills: string[]) => void }) {
  const wanted = useQuery({ queryKey: ['job-skills'], queryFn: listWantedSkills, meta: { persist: true } })
  const skills = [...useMe().skills, ...(wanted.data?.skills ?? []), ...chosen]
  const distinct = [...new Map(skills.map((skill) => [skill.toLowerCase(), skill])).values()]
  const several =
    chosen.length > 1 ? [{ value: chosen, label: t('jobs.severalSkills', { count: chosen.length }) }] : []
  return (
    <FilterChip<string | string[]>
      label={t('jobs.skill')}
      choices={[...several, ...distinct.map((skill) => ({ value: skill, label: skill }))]}
      value={several[0]?.value ?? chosen[0]}
      onChange={(choice = []) => onChange([choice].flat())}
    />
  )
}
