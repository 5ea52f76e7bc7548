import { renderSvgMarkup } from '../../../utils/drawing/svgMarkup'

const renderShape = (shape) => renderSvgMarkup({ width: 10, height: 10, shapes: [shape] }, 'page2')

test('text is escaped', () => {
  expect(renderShape({ type: 'text', text: '<b>&' })).toContain('<text>&lt;b&gt;&amp;</text>')
})

test('attributes get their SVG names', () => {
  expect(
    renderShape({ type: 'pattern', strokeWidth: 2, patternUnits: 'userSpaceOnUse' }),
  ).toContain('stroke-width="2" patternUnits="userSpaceOnUse"')
})

test('a reference to a definition is scoped', () => {
  expect(renderShape({ type: 'path', fill: 'url(#sky)' })).toContain('fill="url(#page2-sky)"')
})
