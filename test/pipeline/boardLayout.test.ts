import { getBoardLayout, getColumnIndexAt, getEdgeDirection } from '@/utils/boardLayout'

test.each([320, 390, 430])(
  'at width %i the next column is reachable without scrolling',
  (width) => {
    const layout = getBoardLayout(width)
    const screenX = width - 45

    expect(getColumnIndexAt(layout, screenX, 0)).toBe(1)
    expect(getEdgeDirection(layout, screenX)).toBe(0)
  }
)

test('the space after the last column belongs to it', () => {
  const layout = getBoardLayout(390)

  expect(getColumnIndexAt(layout, 389, 7 * layout.columnStride)).toBe(7)
})
