#!/usr/bin/env node
import { printAdminLink } from './commands/admin-link'
import { doctor } from './commands/doctor'
import { runServer } from './commands/run-server'
import { SetupError } from './core/errors'
import { readSettings, type Settings } from './core/settings'

interface Command {
  /** Names of the words that must follow the command. */
  takes?: string[]
  summary: string
  run(settings: Settings, ...words: string[]): Promise<void>
}

const commands = new Map<string, Command>(
  Object.entries({
    demo: {
      summary: 'Try everything with stand-ins, sample content and an embedded database',
      run: (settings) => runServer('demo', settings),
    },
    serve: { summary: 'Run in production', run: (settings) => runServer('real', settings) },
    'admin-link': {
      takes: ['EMAIL'],
      summary: 'Make someone an admin, and print her one-time link to the console',
      run: printAdminLink,
    },
    doctor: { summary: 'Check the database, Google sign-in and Play, and say how to fix each', run: doctor },
  } satisfies Record<string, Command>),
)

const usage = [
  'Usage: women-learning-jobs COMMAND\n',
  ...[...commands].map(
    ([name, { takes = [], summary }]) => `  ${[name, ...takes].join(' ').padEnd(18)}${summary}`,
  ),
  '\nSettings come from the environment; docs/operating.md lists them.',
].join('\n')

const [name = '--help', ...words] = process.argv.slice(2)
const command = commands.get(name)

try {
  if ([name, ...words].some((word) => word === '--help' || word === '-h')) console.log(usage)
  else if (command && words.length === (command.takes?.length ?? 0))
    await command.run(readSettings(process.env), ...words)
  else throw new SetupError(usage)
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exitCode = 1
}
