import { useSyncExternalStore } from 'react'

/** One value that lives outside React, and that components can follow. */
export function cell<Value>(value: Value) {
  const listeners = new Set<() => void>()
  const get = () => value
  function subscribe(listener: () => void) {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  }
  function set(next: Value) {
    value = next
    listeners.forEach((listener) => listener())
  }
  const useValue = () => useSyncExternalStore(subscribe, get)
  return { get, set, subscribe, useValue }
}
