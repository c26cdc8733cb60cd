import { beforeAll, describe, expect, test } from 'vitest'
import { courses } from '../../src/db/schema/learn'
import { useApp } from '../support/app'
import { addCourse, courseFields, titlesAt } from './rows'

const app = useApp()
let visitor

const searches = {
  'Café résumé: Zoë’s guide': ['cafe', 'RESUME', 'caf gui', 'zoë', 'Zoe\u0308', 'ＣＡＦＥ'],
  'Straße und Œuvre in Łódź': ['strasse', 'oeuvre', 'lodz'],
  'Основы ПРОГРАММИРОВАНИЯ, ёлка': ['основы', 'Програм', 'елка'],
  'Εισαγωγή ΛΟΓΙΣΜΟΣ': ['ΕΙΣΑΓΩΓΗ', 'λογισμος'],
  'أَسَاسِيَّات البرمجة': ['اساسيات', 'البرم'],
  'डिजिटल मार्केटिंग सीखें।': ['डिजि', 'मार्केटिंग', 'सीखें'],
  'Đồ họa Tiếng Việt': ['do hoa', 'TIẾNG', 'viet'],
  'İSTANBUL ışık': ['istanbul', 'ISIK'],
  数据分析入门Python课程: ['数据', '分析入门', '门', 'pyth', '课程'],
  はじめてのデザイン: ['デザイン', 'ﾃﾞｻﾞｲﾝ', 'はじめ'],
  การตลาดออนไลน์: ['ตลาด', 'ออนไลน์'],
  '디지털마케팅 기초': ['마케팅', '기초'],
  'Node.js & e-commerce🚀launch': ['node.js', 'commerce', 'e-com', 'launch'],
}

const search = (q) => titlesAt(visitor, `/courses?q=${encodeURIComponent(q)}`)

beforeAll(async () => {
  visitor = await app.signIn()
  for (const title of Object.keys(searches)) await addCourse(app, { title })
  await addCourse(app, { title: 'Weaving', category: 'Home crafts', level: 'advanced' })
})

// A search tests the newest rows one by one, and looks older ones up in the index. Both must agree.
describe.each([0, 2100])('behind %d newer courses', (newer) => {
  beforeAll(async () => {
    const filler = { ...courseFields, createdAt: app.clock.in(1) }
    if (newer) await app.db().insert(courses).values(Array(newer).fill(filler))
  })

  test.each(Object.entries(searches).flatMap(([title, typed]) => typed.map((q) => [q, title])))(
    '"%s" finds "%s"',
    async (q, title) => expect(await search(q)).toEqual([title]),
  )

  test.each([
    "'",
    '&|!',
    '😀',
    '\\',
    ':*',
    '%',
    "') or 1=1 --",
    '\u0001',
    '=level=beginner',
    'afe',
    'cafe strasse',
    '入析',
  ])('"%s" answers normally, with nothing', async (q) => expect(await search(q)).toEqual([]))

  test('a filter matches its whole value, in any case, together with the words', async () => {
    const find = (query) => titlesAt(visitor, `/courses?${query}`)
    expect(await find('category=HOME+crafts')).toEqual(['Weaving'])
    expect(await find('category=Home+crafts&level=advanced&q=wea')).toEqual(['Weaving'])
    for (const query of [
      'category=Home',
      'category=Home+crafts&level=beginner',
      'category=Home+crafts&q=cafe',
    ])
      expect(await find(query), query).toEqual([])
  })
})

test.each(['%00', 'a'.repeat(101)])('a search that cannot be run is refused by name', async (q) => {
  expect(await visitor.get(`/courses?q=${q}`)).toMatchObject({ status: 400, body: { field: 'q' } })
})

test('a word that nearly every course has must still be in each match', async () => {
  const old = app.clock.in(-1000)
  await addCourse(app, { title: 'Pottery basics', summary: 'About clay', createdAt: old })
  await addCourse(app, { title: 'Pottery glazes', summary: 'Colour', createdAt: old })
  expect(await search('about pottery')).toEqual(['Pottery basics'])
})

test('a word longer than PostgreSQL can index is stored and found', async () => {
  const { title } = await addCourse(app, { title: 'Long', summary: 'z'.repeat(3000) })
  expect(await search('z'.repeat(100))).toEqual([title])
})

test('paging gives every match once and in order, however thinly they are spread', async () => {
  const isMatch = (position) => position < 30 || position % 150 === 0
  const rows = Array.from({ length: 5000 }, (_, position) => ({
    ...courseFields,
    title: `${isMatch(position) ? 'Quilting' : 'Other'} ${position}`,
    published: position !== 300,
    createdAt: app.clock.in(-position),
  }))
  await app.db().insert(courses).values(rows)

  const seen = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await visitor.get(`/courses?q=quilt&cursor=${cursor}`)
    seen.push(...body.items.map(({ title }) => title))
    cursor = body.nextCursor
  }
  expect(seen).toEqual(
    rows.filter((row, position) => row.published && isMatch(position)).map(({ title }) => title),
  )
})
