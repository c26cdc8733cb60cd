import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { onSignOut } from '@/src/stores/login'

const a4Landscape = { width: 842, height: 595 }

/** The app that she picks may read it after the share sheet has closed, so it stays until the next one. */
const sharedFile = () => new File(Paths.cache, 'Certificate.pdf')

function removeSharedFile() {
  const file = sharedFile()
  if (file.exists) file.delete()
}

/** Prints a page to a PDF and offers it to her other apps. */
export async function sharePdf(html: string, dialogTitle: string) {
  const printed = new File((await printToFileAsync({ html, ...a4Landscape })).uri)
  removeSharedFile()
  await printed.move(sharedFile())
  await shareAsync(sharedFile().uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}

onSignOut(removeSharedFile)
