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
  const wanted =
    useQuery({ queryKey: ['job-skills'], queryFn: listWantedSkills, meta: { persist: true } }).data?.skills ??
    []
  const offered = new Map([...useMe().skills, ...wanted].map((skill) => [skill.toLowerCase(), skill]))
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
        <FilterChip
          label={t('jobs.type')}
          choices={types}
          value={type}
          onChange={(type) => onChange({ type })}
        />
        <FilterChip
          label={t('jobs.skill')}
          choices={[...offered.values()].map((skill) => ({ value: skill, label: skill }))}
          value={undefined}
          onChange={(skill) => choose(skill ? [skill] : [])}
        />
        <Chip
          label={t('jobs.flexible')}
          selected={flexible}
          onPress={() => onChange({ flexible: flexible ? undefined : true })}
        />
      </ChipRail>
      {chosen.length > 0 && (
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
