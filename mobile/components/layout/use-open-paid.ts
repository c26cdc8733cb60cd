import { CommonActions, useNavigation } from '@react-navigation/native'
import { useGate } from '@/src/gate/hooks'
import { verdictOf } from '@/src/gate/standing'
import type { Wish } from './routes'

/**
 * Goes to a paid screen, by way of the Paywall if she is locked. While the verdict is unknown she goes
 * straight there and the server decides, so a member is never shown the Paywall on a guess.
 */
export function useOpenPaid() {
  const navigation = useNavigation()
  const { gate } = useGate()
  return (wish: Wish) => {
    if (verdictOf(gate.state.getState()) === 'locked') navigation.navigate('Paywall', wish)
    else if (wish.to) navigation.dispatch(CommonActions.navigate(wish.to.screen, wish.to.params))
  }
}
