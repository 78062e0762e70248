describe('plurals without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules
  const { i18n } = require('.')

  it.each([
    [0, 'On · no new squares yet today'],
    [1, 'On · 1 new square today'],
    [2, 'On · 2 new squares today']
  ])('selects the form for a count of %d', (count, expected) => {
    expect(i18n.t('live.watch.on', { count })).toBe(expected)
  })
})
