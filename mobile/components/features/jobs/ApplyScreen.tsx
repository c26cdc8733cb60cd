import { maxCoverNoteLength } from '@wlj/contract/jobs'
import { View } from 'react-native'
import { DraftScreen } from '@/components/layout/Drafts'
import type { ScreenProps } from '@/components/layout/routes'
import { useDraftForm } from '@/components/layout/use-draft-form'
import { TextField } from '@/components/ui/form/TextField'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { useMe } from '@/src/services/me'
import { applicationDrafts } from './applications'

const address = { autoCapitalize: 'none', autoCorrect: false } as const
const link = { ...address, inputMode: 'url', placeholder: 'https://' } as const

export function ApplyScreen({ route, navigation }: ScreenProps<'Apply'>) {
  const { jobId, jobTitle } = route.params
  const blank = {
    jobId,
    jobTitle,
    coverNote: '',
    cvUrl: '',
    portfolioUrl: '',
    replyEmail: useMe().email ?? '',
  }
  const showHers = () => navigation.popTo('MyApplications')
  const writing = useDraftForm(applicationDrafts, blank, { id: jobId, onSent: showHers, onKept: showHers })
  const { control } = writing.form
  return (
    <DraftScreen title={t('jobs.apply')} action={t('jobs.submit')} writing={writing}>
      <View className="gap-1 rounded-field bg-accent-tint p-4">
        <Text variant="strong">{jobTitle}</Text>
        <Text variant="small">{t('jobs.whatIsSent')}</Text>
      </View>
      <TextField
        multiline
        control={control}
        name="coverNote"
        label={t('jobs.coverNote')}
        placeholder={t('jobs.coverNoteExample')}
        most={maxCoverNoteLength}
      />
      <TextField {...link} control={control} name="cvUrl" label={t('jobs.cvLink')} hint={t('jobs.cvHint')} />
      <TextField
        {...link}
        control={control}
        name="portfolioUrl"
        label={t('jobs.portfolioLink')}
        hint={t('jobs.optional')}
      />
      <TextField
        {...address}
        control={control}
        name="replyEmail"
        inputMode="email"
        label={t('jobs.replyEmail')}
        hint={t('jobs.replyEmailHint')}
      />
    </DraftScreen>
  )
}
