import { onlineManager } from '@tanstack/react-query'
import type { ChatEvent, ChatMessage } from '@wlj/contract/chat'
import type { SessionState } from '@wlj/contract/live'
import { SECOND } from '@wlj/contract/time'
import { createStore } from 'zustand'
import { t } from '@/src/i18n'
import { onForeground } from '@/src/platform/foreground'
import { apiUrl } from '@/src/platform/settings'
import { currentLogin } from '@/src/stores/login'
import { ApiError, failedWith, isRefusal } from './api-error'
import { requestTimeout } from './connection'
import { describeFailure } from './failures'
import { attend } from './live'

const keptMessages = 200

export type ChatState = {
  link: 'connecting' | 'open' | 'reconnecting' | 'closed'
  /** Why it is closed for good. */
  refusal?: string
  /** Newest first. */
  messages: ChatMessage[]
  state?: SessionState
  streaming: boolean
}

export type Outgoing = { id: string; text: string }

/** Doubles up to 30 seconds, and is spread so that a room does not return all at once. */
const delayAfter = (failures: number) => Math.min(2 ** failures, 30) * SECOND * (0.75 + Math.random() / 4)

const notSent = () => new ApiError({ code: 'offline', message: t('live.notSent') })

/** One session's chat. From `start` until its returned function is called, it keeps a socket open. */
export function createChat(sessionId: string) {
  const store = createStore<ChatState>(() => ({ link: 'connecting', messages: [], streaming: false }))
  let socket: WebSocket | undefined
  /** The next try, or the time by which the server must have answered. */
  let timer: ReturnType<typeof setTimeout> | undefined
  let failures = 0
  /** Raised at each hang-up, so that a try that was overtaken does nothing. */
  let attempt = 0
  let waiting: { id: string; resolve(): void; reject(error: ApiError): void } | undefined

  function settle(error?: ApiError) {
    clearTimeout(timer)
    if (error) waiting?.reject(error)
    else waiting?.resolve()
    waiting = undefined
  }

  function hangUp() {
    attempt++
    settle(notSent())
    if (!socket) return
    socket.onmessage = socket.onclose = null
    socket.close()
    socket = undefined
  }

  function closeForGood(refusal: string) {
    hangUp()
    store.setState({ link: 'closed', refusal })
  }

  function retry(delay = delayAfter(failures++)) {
    hangUp()
    store.setState({ link: 'reconnecting' })
    timer = setTimeout(connect, delay)
  }

  const expectAnswer = () => void (timer = setTimeout(() => retry(), requestTimeout))

  /** A refused handshake tells a client nothing, so each try first asks over HTTP whether she may come in. */
  async function connect() {
    const mine = attempt
    try {
      const { chatRoomId } = await attend(sessionId)
      if (mine !== attempt) return
      const address = `${apiUrl.replace(/^http/, 'ws')}/ws/live/${chatRoomId}`
      socket = new WebSocket(address, ['bearer', currentLogin().token])
      socket.onmessage = ({ data }) => hear(JSON.parse(data))
      socket.onclose = ({ code, reason }) => {
        if (reason === 'conflict') closeForGood(t('live.openElsewhere'))
        // The server turned her out. Asking at once brings its reason, and the Paywall after a lapse.
        else retry(code >= 4000 && failures++ === 0 ? 0 : undefined)
      }
      expectAnswer()
    } catch (error) {
      if (mine !== attempt) return
      if (isRefusal(error) || failedWith(error, 'abandoned')) closeForGood(describeFailure(error))
      else retry()
    }
  }

  function hear(event: ChatEvent) {
    switch (event.type) {
      case 'history':
        failures = 0
        clearTimeout(timer)
        return store.setState({ link: 'open', messages: event.messages.reverse() })
      case 'message':
        if (event.id === waiting?.id) settle()
        return store.setState(({ messages }) => ({ messages: [event, ...messages].slice(0, keptMessages) }))
      case 'session_state':
        return store.setState({ state: event.state, streaming: event.streaming })
      case 'error':
        // `conflict`: an earlier try arrived after all.
        return settle(event.code === 'conflict' ? undefined : new ApiError(event))
    }
  }

  function start() {
    const tryNow = () => store.getState().link === 'reconnecting' && retry(0)
    const stopForeground = onForeground(tryNow)
    const stopNetwork = onlineManager.subscribe((online) => {
      if (online) tryNow()
      else if (store.getState().link === 'open') retry()
    })
    void connect()
    return () => {
      stopForeground()
      stopNetwork()
      hangUp()
    }
  }

  /** Resolves once the room has it. Silence means that the socket is dead, so it is replaced. */
  const send = (message: Outgoing) =>
    new Promise<void>((resolve, reject) => {
      if (!socket || store.getState().link !== 'open' || waiting) return reject(notSent())
      waiting = { id: message.id, resolve, reject }
      socket.send(JSON.stringify({ type: 'message', ...message }))
      expectAnswer()
    })

  return { store, start, send }
}

export type Chat = ReturnType<typeof createChat>
