import { openScenario, openTab, pressButton } from '../../scripts/screenshots/pageActions.mjs'
import { expect, test } from './fixtures.mjs'

// The side of a square after "Centre on me".
const SQUARE_SIZE_PX = 80

function getMapLabel(page, text) {
  return page.getByTestId('collection-map').getByText(text).last()
}

// Centres the Map tab on the fix in SY78, and returns that point of the page.
async function openCentredMap(page) {
  await openScenario(page, 'empty')
  await openTab(page, 'Map')
  await pressButton(page, 'Centre on me')
  await expect(getMapLabel(page, 'Dorchester')).toBeVisible()
  const { x, y, width, height } = await page.getByTestId('collection-map').boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

async function dragMapRight(page, { x, y }) {
  await page.mouse.move(x - 150, y)
  await page.mouse.down()
  await page.mouse.move(x + 150, y, { steps: 20 })
  await page.mouse.up()
}

test('a tap on the Map tab shows the card of that square', async ({ page }) => {
  const { x, y } = await openCentredMap(page)

  await page.mouse.click(x - SQUARE_SIZE_PX, y - SQUARE_SIZE_PX)

  await expect(page.getByRole('heading', { name: 'Sierra Yankee Six Nine' })).toBeVisible()
  await expect(page.getByText('Dorchester · Dorset')).toBeVisible()
})

test('a drag draws the squares that it reveals', async ({ page }) => {
  const centre = await openCentredMap(page)
  await expect(getMapLabel(page, 'SY28')).toHaveCount(0)

  await dragMapRight(page, centre)

  await expect(getMapLabel(page, 'SY28')).toBeVisible()
})

test('a drag selects no square', async ({ page }) => {
  const centre = await openCentredMap(page)

  await dragMapRight(page, centre)
  await getMapLabel(page, 'SY28').waitFor()

  await expect(page.getByRole('button', { name: 'Details' })).toHaveCount(0)
})

test('the redraw after a drag leaves the map where it was', async ({ page }) => {
  const { x, y } = await openCentredMap(page)
  await page.mouse.click(x, y)
  const outline = page.getByTestId('collection-map').getByTestId('square-outline')
  await page.mouse.move(x - 150, y)
  await page.mouse.down()
  await page.mouse.move(x + 20, y, { steps: 10 })
  // A pause and a last small movement end the drag without a fling.
  await page.waitForTimeout(400)
  await page.mouse.move(x + 21, y)
  await page.waitForTimeout(400)
  const draggedBox = await outline.boundingBox()

  await page.mouse.up()

  await expect(getMapLabel(page, 'SY38')).toBeVisible()
  expect(await outline.boundingBox()).toMatchObject({
    x: expect.closeTo(draggedBox.x, 0),
    y: expect.closeTo(draggedBox.y, 0)
  })
})

test('a double tap zooms in', async ({ page }) => {
  await openScenario(page, 'empty')
  await openTab(page, 'Map')

  await page.getByRole('img', { name: /^Map of all/ }).dblclick({ delay: 40 })

  await expect(getMapLabel(page, 'Glasgow')).toBeVisible()
})

test('a tap on the grid map in Lookup opens that square', async ({ page }) => {
  await openScenario(page, 'empty')
  await openTab(page, 'Lookup')
  await page.getByLabel('Square, town or grid reference').fill('SH65')
  const map = page.getByRole('img', { name: /Sierra Hotel Six Five$/ })
  const { width } = await map.boundingBox()

  await map.click({ position: { x: width / 2, y: 20 } })

  await expect(page.getByRole('heading', { name: 'Sierra Hotel Six Six' })).toBeVisible()
})
