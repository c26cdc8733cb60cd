/** Time that moves only when a test, or a sleeping task, moves it. */
export function manualClock(start = new Date()) {
  let time = start.getTime()
  return {
    now: () => new Date(time),
    sleep: async (milliseconds) => void (time += Math.max(0, milliseconds)),
    advance: (milliseconds) => void (time += milliseconds),
    set: (moment) => void (time = new Date(moment).getTime()),
    /** The moment that is `milliseconds` from now. */
    in: (milliseconds) => new Date(time + milliseconds),
  }
}
