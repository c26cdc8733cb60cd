import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { sharePdf } from '@/src/platform/printing'
import { certificatePage } from './certificate-page'

/** File contents by address. */
const mockDisk = new Map<string, string>()

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts: string[]) {
    const uri = parts.join('/')
    return {
      uri,
      exists: mockDisk.has(uri),
      delete: () => mockDisk.delete(uri),
      async move(to: { uri: string }) {
        if (mockDisk.has(to.uri)) throw new Error('The destination exists')
        mockDisk.set(to.uri, mockDisk.get(uri) ?? '').delete(uri)
      },
    }
  },
}))

const certificate = { name: 'Amara', course: 'Pricing', skills: ['Sales'], earned: 'Earned today' }

test('markup in a name, a title or a skill stays text', () => {
  const page = certificatePage({
    ...certificate,
    name: '<b>Zoë</b>',
    course: 'R&amp;D',
    skills: ['<img src=x>'],
  })
  expect(page).toContain('&#60;b&#62;Zoë&#60;/b&#62;')
  expect(page).toContain('R&#38;amp;D')
  expect(page).not.toContain('<img')
})

test('on a phone, each certificate is shared as one PDF that replaces the last', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    mockDisk.set('file:///cache/Print/1.pdf', options?.html ?? '')
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 }
  })
  for (const course of ['Pricing', 'Bookkeeping'])
    await sharePdf(certificatePage({ ...certificate, course }), 'Share')

  const shared = 'file:///cache/Certificate.pdf'
  expect(shareAsync).toHaveBeenLastCalledWith(
    shared,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  )
  expect([...mockDisk]).toEqual([[shared, expect.stringContaining('Bookkeeping')]])
})
