import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'
import { startDemo, type Demo } from './demo'
import { watchForFaults } from './faults'
import { peopleOf, type People } from './people'

export { expect }
export { signInAs } from './app'
export type { Person } from './people'

type TestFixtures = {
  /** The tests of one file share it. */
  demo: Demo
  people: People
  /** What went wrong in any of the test's pages. The test fails unless it ends empty. */
  faults: string[]
  /** A page on another phone, with storage of its own. */
  anotherPhone: (options?: BrowserContextOptions) => Promise<Page>
}

type WorkerFixtures = {
  /** Set with `test.use` at the top of a file, which then gets a demo with these settings. */
  demoSettings: NodeJS.ProcessEnv
  demoOfFile: (file: string) => Promise<Demo>
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demoSettings: [{}, { scope: 'worker', option: true }],

  // Which files a worker gets varies, so none may see what another has published.
  demoOfFile: [
    async ({ demoSettings }, use) => {
      let current: { file: string; demo: Demo } | undefined
      await use(async (file) => {
        if (current?.file !== file) {
          await current?.demo.dispose()
          current = { file, demo: await startDemo(demoSettings) }
        }
        return current.demo
      })
      await current?.demo.dispose()
    },
    { scope: 'worker' },
  ],

  demo: [async ({ demoOfFile }, use, { file }) => use(await demoOfFile(file)), { timeout: 120_000 }],

  baseURL: ({ demo }, use) => use(demo.url),

  people: ({ demo }, use) => use(peopleOf(demo.url)),

  faults: async ({ demo }, use, testInfo) => {
    const faults: string[] = []
    const printedBefore = demo.output().length
    await use(faults)
    const printed = demo.output().slice(printedBefore)
    if (printed && testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server output', { body: printed })
    expect(faults, 'The page must call only our host and throw nothing').toEqual([])
  },

  context: async ({ context, faults }, use) => {
    watchForFaults(context, faults)
    await use(context)
  },

  anotherPhone: async ({ browser, faults }, use) => {
    const contexts: BrowserContext[] = []
    await use(async (options) => {
      const context = await browser.newContext(options)
      contexts.push(context)
      watchForFaults(context, faults)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
