import { onSignOut } from '@/src/stores/login'

let frame: HTMLIFrameElement | undefined

/** Opens the browser's print dialog, which saves PDFs. expo-print would print the app's own screen. */
export async function sharePdf(html: string, title: string) {
  frame?.remove()
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, title, inert: true })
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  page.addEventListener('load', () => page.contentWindow?.print())
  frame = document.body.appendChild(page)
}

onSignOut(() => frame?.remove())
