import { t } from '@/src/i18n'
import { heroGradient } from '@/src/theme/tokens'

export type Certificate = { name: string; course: string; skills: string[]; earned: string }

const escape = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)

/** One A4 page on its side. Sizes follow the page's width, since each platform prints at its own scale. */
const styles = `
  @page { size: A4 landscape; margin: 0 }
  html, body { height: 100%; margin: 0 }
  body { display: flex; font: 2vw/1.3 system-ui, sans-serif; color: #18181b; text-align: center }
  main { flex: 1; display: flex; flex-direction: column; justify-content: center; gap: 1.6vw; margin: 4vw;
    padding: 2vw 5vw; border: 0.5vw double ${heroGradient[0]}; border-radius: 3vw; overflow-wrap: anywhere }
  h1, h2, h3, p { margin: 0 }
  h1 { font-size: 2.2vw; letter-spacing: 0.4vw; text-transform: uppercase; color: ${heroGradient[0]}; margin-bottom: 2vw }
  h2 { font-size: 5vw }
  h3 { font-size: 3vw }
  p { color: #52525b }
  small { font-size: 1.4vw }
  footer { margin-top: 2vw; font-weight: bold; color: ${heroGradient[0]} }`

export const certificatePage = ({ name, course, skills, earned }: Certificate) => `<!doctype html>
<html><head><meta charset="utf-8"><title>${t('learn.certificate.title')}</title><style>${styles}</style></head>
<body><main>
  <h1>${t('learn.certificate.title')}</h1>
  <p>${t('learn.certificate.awardedTo')}</p>
  <h2 dir="auto">${escape(name)}</h2>
  <p>${t('learn.certificate.completed')}</p>
  <h3 dir="auto">${escape(course)}</h3>
  <p><small>${escape(skills.join(' · '))}</small></p>
  <footer>${t('common.appName')}</footer>
  <p><small>${escape(earned)}</small></p>
</main></body></html>`
