import { z } from 'zod'
import { text } from '../fields'

export const linkLifeMinutes = 60

export const LinkInput = z.object({ linkToken: text(1, 200) })
