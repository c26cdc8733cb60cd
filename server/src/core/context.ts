import type { Database, Listen } from '../db/database'
import type { Mode } from '../db/schema/operations'
import type { Store } from '../gate/store'
import type { ViewerReader } from '../gate/viewers'
import type { IdentityProvider } from '../services/accounts/identity'
import type { FileStore } from '../services/files/file-store'
import type { Clock } from './clock'
import type { Log } from './log'
import type { Settings } from './settings'

/** What the gate, the services and the tasks are given. `app.ts` picks the adapters. */
export interface Context {
  mode: Mode
  settings: Settings
  db: Database
  listen: Listen
  clock: Clock
  log: Log
  store: Store
  files: FileStore
  identity: IdentityProvider
  readViewer: ViewerReader
  signingKey: Uint8Array
  /** Runs a task now rather than at its next turn. Only a hint: the work itself must already be stored. */
  wake(task: string): void
}
