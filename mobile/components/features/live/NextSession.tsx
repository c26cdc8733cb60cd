import { useNavigation } from '@react-navigation/native'
import { joinWindow } from '@wlj/contract/live'
import { Row, RowGroup } from '@/components/ui/Row'
import { t } from '@/src/i18n'
import { useSeats } from '@/src/services/live'
import { itemsOf } from '@/src/services/pages'
import { useByClock } from './use-by-clock'
import { formatWhen } from './when'

/** The reminder inside the app, which needs no permission. */
export function NextSession() {
  const { navigate } = useNavigation()
  const seats = itemsOf(useSeats().data)
  const next = useByClock((now) => seats.find((seat) => joinWindow(seat, now) !== 'over'))
  const open = useByClock((now) => next && joinWindow(next, now) === 'open')
  if (!next) return null
  return (
    <RowGroup>
      <Row
        icon={open ? 'radio' : 'bell'}
        title={open ? t('live.joinNow') : t('live.nextSession')}
        hint={`${next.title}\n${formatWhen(next.startsAt)}`}
        onPress={() => navigate('Session', { id: next.id })}
      />
    </RowGroup>
  )
}
