import { expect, signInAs, test } from '.'

test('a demo that is killed and started again keeps her login and her subscription', async ({
  demo,
  page,
  people,
}) => {
  const her = await people.member()
  await signInAs(page, her)

  await demo.restart('SIGKILL')
  await page.reload()

  await expect(page.getByRole('tab', { name: 'Learn' })).toBeVisible()
  expect(await her.get('/me/subscription')).toMatchObject({ access: true })
})

test('every test notices an uncaught error and a call to another host', async ({ demo, page, faults }) => {
  const sameServerByAnotherName = `http://localhost:${new URL(demo.url).port}/health`
  await page.goto('/app/')

  await page.evaluate(async (address) => {
    await fetch(address).catch(() => {})
    setTimeout(() => {
      throw new Error('Thrown on purpose')
    })
  }, sameServerByAnotherName)

  await expect
    .poll(() => faults)
    .toEqual(
      expect.arrayContaining([
        `Called another host: ${sameServerByAnotherName}`,
        expect.stringContaining('Thrown on purpose'),
      ]),
    )
  faults.length = 0
})
