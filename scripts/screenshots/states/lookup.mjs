import { openTab, pressButton } from '../pageActions.mjs'

async function enterQuery(page, query) {
  await openTab(page, 'Lookup')
  await page.getByRole('searchbox', { name: 'Square, town or grid reference' }).fill(query)
}

function createState(name, query, { finish, ...options } = {}) {
  async function prepare(page) {
    await enterQuery(page, query)
    await finish?.(page)
  }
  return { name: `lookup-${name}`, scenario: 'sample-log', prepare, ...options }
}

export const STATES = [
  createState('empty', '', { hasAllLayouts: true }),
  createState('empty-no-fix', '', { scenario: 'no-fix' }),
  createState('empty-at-sea', '', { scenario: 'sea' }),
  createState('valid', 'sh 65', { hasAllLayouts: true }),
  createState('logged', 'sy78'),
  createState('pinned', 'j37', { finish: page => pressButton(page, 'Pin to Live') }),
  createState('disputed', 'WV66'),
  createState('sea', 'TA99'),
  createState('roi', 'O13'),
  createState('outside', 'TW44'),
  createState('irish-grid', 'NW42'),
  createState('error', 'ZZ9'),
  createState('half-typed', 'SP 890 0'),
  createState('towns', 'newport', { hasAllLayouts: true }),
  createState('town', 'chepstow', { finish: page => page.keyboard.press('Enter') }),
  createState('prefix', 'SY'),
  createState('grid-reference', 'SP 890 089'),
  createState('offshore-position', '52.98, 1.33'),
  createState('roi-position', '53.345, -6.265'),
  createState('locator', 'IO80uq')
]
