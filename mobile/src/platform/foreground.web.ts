/** A window beside ours never hides the page, so regaining focus counts as returning too. */
export function onForeground(listener: () => void) {
  const listening = new AbortController()
  let settling: ReturnType<typeof setTimeout>

  // Switching tabs fires both events, and is one return.
  function returned() {
    clearTimeout(settling)
    if (document.visibilityState === 'visible') settling = setTimeout(listener, 50)
  }

  document.addEventListener('visibilitychange', returned, { signal: listening.signal })
  window.addEventListener('focus', returned, { signal: listening.signal })
  return () => {
    clearTimeout(settling)
    listening.abort()
  }
}
