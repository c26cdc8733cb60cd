import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { account } from './en/account'
import { common } from './en/common'
import { community } from './en/community'
import { deletion } from './en/deletion'
import { drafts } from './en/drafts'
import { expert } from './en/expert'
import { gate } from './en/gate'
import { jobs } from './en/jobs'
import { learn } from './en/learn'
import { live } from './en/live'
import { media } from './en/media'
import { questions } from './en/questions'
import { safety } from './en/safety'
import { welcome } from './en/welcome'

const en = {
  account,
  common,
  community,
  deletion,
  drafts,
  expert,
  gate,
  jobs,
  learn,
  live,
  media,
  questions,
  safety,
  welcome,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** Dates and money follow her phone even where the words fall back on English. */
export const locale = getLocales()[0].languageTag

const i18n = createInstance()
void i18n.init({
  lng: locale,
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text as text; escaping would show entities.
  interpolation: { escapeValue: false },
})

export const t = i18n.t
