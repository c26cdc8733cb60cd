import { questionLimits, questionTopics } from '@wlj/contract/questions'
import { View } from 'react-native'
import { DraftScreen } from '@/components/layout/Drafts'
import type { ScreenProps } from '@/components/layout/routes'
import { useDraftForm } from '@/components/layout/use-draft-form'
import { ChoiceField } from '@/components/ui/form/ChoiceField'
import { TextField } from '@/components/ui/form/TextField'
import { ToggleField } from '@/components/ui/form/ToggleField'
import { Text } from '@/components/ui/Text'
import { t } from '@/src/i18n'
import { questionDrafts } from './question-drafts'

const blank = { title: '', body: '', topic: '', anonymous: true }
const topics = questionTopics.map((topic) => ({ value: topic, label: t(`questions.topics.${topic}`) }))

export function AskScreen({ route, navigation }: ScreenProps<'Ask'>) {
  const showHers = () => navigation.popTo('Questions', { show: 'mine' })
  const writing = useDraftForm(questionDrafts, blank, {
    id: route.params?.draftId,
    onSent: showHers,
    onKept: showHers,
  })
  const { control } = writing.form
  return (
    <DraftScreen title={t('questions.askTitle')} action={t('questions.send')} writing={writing}>
      <View className="gap-1 rounded-field bg-accent-tint p-4">
        <Text variant="small">{t('questions.whoReads')}</Text>
        <Text variant="label">{t('questions.noEmergency')}</Text>
      </View>
      <ChoiceField control={control} name="topic" label={t('questions.topic')} choices={topics} />
      <TextField
        control={control}
        name="title"
        label={t('questions.title')}
        placeholder={t('questions.titleExample')}
        most={questionLimits.title}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t('questions.body')}
        placeholder={t('questions.bodyExample')}
        most={questionLimits.body}
      />
      <ToggleField
        control={control}
        name="anonymous"
        label={t('questions.anonymousToCommunity')}
        hint={t('questions.anonymousHint')}
      />
    </DraftScreen>
  )
}
