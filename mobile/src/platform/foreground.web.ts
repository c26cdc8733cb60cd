/** A window beside ours never hides the page, so regaining focus counts as returning too. */
export function onForeground(listener: () => void) {
  const listening = new AbortController()
  const whenVisible = () => document.visibilityState === 'visible' && listener()
  document.addEventListener('visibilitychange', whenVisible, { signal: listening.signal })
  window.addEventListener('focus', whenVisible, { signal: listening.signal })
  return () => listening.abort()
}
