import { detectScam } from '../src/rules/scamDetection.ts'
import { formatRatio, getRequestedSplit, readLabelledItems } from './labelledSets.ts'

const split = getRequestedSplit()
const results = readLabelledItems('scamMessages.tsv', split).map((item) => ({
  ...item,
  prediction: detectScam(item.text) ?? 'none'
}))
const detections = results.filter(({ prediction }) => prediction !== 'none')
const correctCount = detections.filter(({ label, prediction }) => label === prediction).length
const scamCount = results.filter(({ label }) => label !== 'none').length

console.log(`Scam detection, ${split} split, ${results.length} model-labelled messages`)
console.log(`Precision: ${formatRatio(correctCount, detections.length)}`)
console.log(`Recall:    ${formatRatio(correctCount, scamCount)}`)
if (split === 'tuning') console.table(results.filter((item) => item.label !== item.prediction))
