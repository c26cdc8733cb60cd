import { useNavigation } from '@react-navigation/native'
import { TitleHeader } from '@/components/layout/Headers'
import { roomIcons } from '@/components/layout/routes'
import { Screen } from '@/components/layout/Screen'
import { Card } from '@/components/ui/Card'
import { Row, RowGroup } from '@/components/ui/Row'
import { t } from '@/src/i18n'
import { useMe } from '@/src/services/me'
import { Identity } from './Identity'

export function MoreScreen() {
  const { navigate } = useNavigation()
  const { role } = useMe()
  return (
    <Screen>
      <TitleHeader eyebrow={t('account.moreEyebrow')} title={t('common.more')} icon="grid" />
      <Card>
        <Identity />
      </Card>
      {role === 'expert' && (
        <RowGroup title={t('expert.mode')}>
          <Row
            icon="inbox"
            tone="staff"
            title={t('expert.inbox')}
            hint={t('expert.inboxHint')}
            onPress={() => navigate('Inbox')}
          />
          <Row
            icon="radio"
            tone="staff"
            title={t('live.mySessions')}
            hint={t('live.mySessionsHint')}
            onPress={() => navigate('Hosted')}
          />
        </RowGroup>
      )}
      <RowGroup title={t('account.together')}>
        <Row
          icon={roomIcons.questions}
          title={t('common.rooms.questions')}
          hint={t('account.questionsHint')}
          onPress={() => navigate('Questions')}
        />
        <Row
          icon={roomIcons.community}
          title={t('common.rooms.community')}
          hint={t('account.communityHint')}
          onPress={() => navigate('Community')}
        />
      </RowGroup>
      <RowGroup title={t('account.you')}>
        <Row
          icon="user"
          title={t('account.title')}
          hint={t('account.accountHint')}
          onPress={() => navigate('Account')}
        />
      </RowGroup>
    </Screen>
  )
}
