import { z } from 'zod'
import { countryNames } from './countries'
import { Id, Instant, tags, text, type Wire } from './fields'

export const roles = ['member', 'expert', 'admin'] as const
export type Role = (typeof roles)[number]

export const profileLimits = { displayName: 40, headline: 120, skills: 15 }

/** What the app needs to know before anyone signs in. */
export const AppSettings = z.object({
  demo: z.boolean(),
  /** Whether purchases go to the demo's local store. */
  localStore: z.boolean(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
})
export type AppSettings = Wire<typeof AppSettings>

/** The demo's ready-made people. Any other ID token, `member` included, is a new visitor. */
export const demoIdTokens = { member: 'sample-member', expert: 'expert', admin: 'admin' } as const

export const SignInInput = z.object({ idToken: text(1, 4096) })

export const Login = z.object({ token: z.string(), role: z.enum(roles), userId: Id })
export type Login = Wire<typeof Login>

export const ProfileInput = z.object({
  displayName: text(2, profileLimits.displayName),
  country: z
    .string('Choose your country')
    .toUpperCase()
    .refine((code) => Object.hasOwn(countryNames, code), 'Choose your country'),
  headline: text(0, profileLimits.headline).default(''),
  skills: tags(profileLimits.skills).default([]),
  womanConfirmed: z
    .boolean()
    .refine((confirmed): boolean => confirmed, 'Confirm that you are a woman to join'),
})
export type ProfileInput = z.infer<typeof ProfileInput>

export const Me = z.object({
  id: Id,
  email: z.string().nullable(),
  role: z.enum(roles),
  displayName: z.string(),
  country: z.string().nullable(),
  headline: z.string(),
  skills: z.array(z.string()),
  /** False until she has finished Profile setup. */
  womanConfirmed: z.boolean(),
  supportCode: z.string(),
  createdAt: Instant,
  suspendedAt: Instant.nullable(),
  deletionRequestedAt: Instant.nullable(),
})
export type Me = Wire<typeof Me>
