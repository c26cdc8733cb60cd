import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { SECOND } from '@wlj/contract/time'
import axios from 'axios'
import { create } from 'zustand'
import { onForeground } from '@/src/platform/foreground'
import { apiUrl } from '@/src/platform/settings'

// By default NetInfo polls a Google address, and the app calls no host but ours.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const requestTimeout = 10 * SECOND
const probeInterval = 5 * SECOND

const useConnection = create(() => ({ offline: false }))

/** True with no network, and also on a network that does not reach our server. */
export const useOffline = () => useConnection((state) => state.offline)

export const onReconnect = (listener: () => void) => onlineManager.subscribe((online) => online && listener())

function setOnline(online: boolean) {
  useConnection.setState({ offline: !online })
  onlineManager.setOnline(online)
}

export const noteSilence = () => setOnline(false)

/** Clears the banner only. Refetching waits for the probe, or one dead route would retry in a tight loop. */
export const noteAnswer = () => useConnection.setState({ offline: false })

export function watchConnection() {
  let hasNetwork = true
  onlineManager.setEventListener(() => undefined)
  focusManager.setEventListener(() => undefined)

  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false
    setOnline(hasNetwork)
  })
  const stopForeground = onForeground(() => focusManager.onFocus())
  const probe = setInterval(() => {
    if (!hasNetwork || onlineManager.isOnline()) return
    axios.get(`${apiUrl}/health`, { timeout: requestTimeout }).then(() => setOnline(true), noteSilence)
  }, probeInterval)

  return () => {
    stopNetInfo()
    stopForeground()
    clearInterval(probe)
  }
}
