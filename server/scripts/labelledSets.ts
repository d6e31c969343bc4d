import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'

export type LabelledItem = { label: string; text: string }
export type Split = 'tuning' | 'held-out'

/** About a third of any set is held out. The rule depends only on the text. */
function getSplit(text: string): Split {
  return createHash('sha256').update(text).digest().readUInt32BE() % 3 === 0 ? 'held-out' : 'tuning'
}

/** Reads one split of a file under `labelled/` whose columns are `label` and `text`. */
export function readLabelledItems(fileName: string, split: Split): LabelledItem[] {
  const content = readFileSync(new URL(`labelled/${fileName}`, import.meta.url), 'utf8')
  const [, ...lines] = content.trim().split('\n')
  return lines
    .map((line) => {
      const [label = '', text = ''] = line.split('\t')
      return { label, text }
    })
    .filter(({ text }) => getSplit(text) === split)
}

/** `--tuning` selects the tuning split, the only one whose failures are printed. */
export function getRequestedSplit(): Split {
  return process.argv.includes('--tuning') ? 'tuning' : 'held-out'
}

export function formatRatio(count: number, totalCount: number): string {
  return `${count}/${totalCount} (${((100 * count) / totalCount).toFixed(1)}%)`
}
