import fc from 'fast-check'

import { createSquareView } from '../../../test/createSquareView'
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions'
import { resolvePosition } from '../resolvePosition'
import { listValidRefs } from '../squareTable'
import { layOutLabels } from './labels'
import { getPositionAt } from './view'

function listTexts(labels) {
  return labels.map(label => label.text)
}

function measureOverlapArea(first, second) {
  const measureOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start])
  return Math.max(measureOverlap('x', 'width'), 0) * Math.max(measureOverlap('y', 'height'), 0)
}

describe('references', () => {
  it('names all eight neighbours in a static view that shows only part of each', () => {
    const view = createSquareView('SP28', { width: 240, height: 180, isStatic: true })

    expect(listTexts(layOutLabels(view).validRefs).join(' ')).toBe(
      'SP17 SP27 SP37 SP18 SP28 SP38 SP19 SP29 SP39'
    )
  })

  it('keeps to the corners of squares in a view that can be panned', () => {
    const view = createSquareView('SP28', { width: 240, height: 180 })

    expect(listTexts(layOutLabels(view).validRefs)).toEqual(['SP27', 'SP37', 'SP28', 'SP38'])
  })

  it('separates Rockall from the sea squares around it', () => {
    const { validRefs, seaRefs } = layOutLabels(createSquareView('MC01'))

    expect(listTexts(validRefs)).toEqual(['MC01'])
    expect(listTexts(seaRefs)).toContain('MC11')
  })

  it('labels Northern Ireland with Irish Grid references in an OSGB view', () => {
    const { validRefs, seaRefs } = layOutLabels(createSquareView('NW42'))

    expect(listTexts([...validRefs, ...seaRefs]).join('')).toMatch(/^(J\d\d)+$/)
  })

  it('labels nothing in the Republic of Ireland', () => {
    const { validRefs, seaRefs } = layOutLabels(createSquareView('O13'))

    expect([...validRefs, ...seaRefs]).toEqual([])
  })
})

describe('large squares', () => {
  const view = createSquareView('NW95', { metresPerDp: 900 })

  it('replace references when zoomed out', () => {
    const { blocks, validRefs } = layOutLabels(view)

    expect(listTexts(blocks)).toEqual(expect.arrayContaining(['NX', 'J']))
    expect(validRefs).toEqual([])
  })

  it('have NW over Scotland, although its centre is in Northern Ireland', () => {
    const { box } = layOutLabels(view).blocks.find(label => label.text === 'NW')
    const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 }

    expect(resolvePosition(getPositionAt(view, centre)).country).toBe('Scotland')
  })
})

describe('towns', () => {
  it.each([
    ['ST59', 'Chepstow'],
    ['J37', 'Belfast'],
    ['WV37', 'St Peter Port']
  ])('names the main town of %s', (ref, expectedName) => {
    expect(listTexts(layOutLabels(createSquareView(ref)).towns)).toContain(expectedName)
  })

  it('puts a name on the side of its dot that keeps it in its square', () => {
    const { towns } = layOutLabels(createSquareView('SY78'))

    expect(towns.find(town => town.text === 'Dorchester').textAnchor).toBe('end')
  })

  it('names only major towns when zoomed out', () => {
    const names = listTexts(layOutLabels(createSquareView('SP28', { metresPerDp: 900 })).towns)

    expect(names).toContain('Birmingham')
    expect(names).not.toContain('Meriden')
  })
})

describe('the pin', () => {
  it('is in the top right corner of its square', () => {
    expect(layOutLabels(createSquareView('SP28'), 'SP28').pinBox).toMatchObject({
      x: expect.closeTo(221, 0),
      y: expect.closeTo(107, 0)
    })
  })

  it.each(['NT27', 'J37', 'WV64'])('is left out when %s is not in view', pinnedRef => {
    expect(layOutLabels(createSquareView('SP28', { isStatic: true }), pinnedRef).pinBox).toBeNull()
  })
})

it('never overlaps two labels', () => {
  const refs = fc.constantFrom(...listValidRefs())
  const viewOptions = fc.record({
    metresPerDp: fc.oneof(fc.integer({ min: 32, max: 230 }), fc.integer({ min: 230, max: 4000 })),
    isStatic: fc.boolean()
  })
  const property = fc.property(refs, viewOptions, (ref, options) => {
    const { pinBox, ...labelLists } = layOutLabels(createSquareView(ref, options), ref)
    const boxes = [pinBox, ...Object.values(labelLists).flatMap(list => list.map(({ box }) => box))]

    const overlappingBoxes = boxes.filter(box =>
      boxes.some(other => other !== box && measureOverlapArea(box, other) > 0)
    )

    expect(overlappingBoxes).toEqual([])
  })
  fc.assert(property, PROPERTY_OPTIONS)
})
