import type { Stage } from '@/server/src/rules/pipeline'
import { buildTimeline } from '@/utils/timeline'

function describeTimeline(...visitedStages: [Stage, ...Stage[]]): string[] {
  const history = visitedStages.map((toStage, index) => ({
    fromStage: visitedStages[index - 1] ?? null,
    toStage,
    createdAt: `2027-01-0${index + 1}`
  }))
  return buildTimeline(visitedStages.at(-1) ?? 'inquiry', history)
    .filter(({ status }) => status !== 'upcoming')
    .map(({ stage, status }) => `${stage} ${status}`)
}

test('a skipped viewing is not shown as done', () => {
  expect(describeTimeline('inquiry', 'applied')).toEqual(['inquiry done', 'applied current'])
})

test('a stage that was moved back from is no longer done', () => {
  expect(describeTimeline('applied', 'screened', 'applied')).toEqual(['applied current'])
})

test('a decline follows the last stage reached', () => {
  expect(describeTimeline('applied', 'declined')).toEqual(['applied done', 'declined current'])
})
