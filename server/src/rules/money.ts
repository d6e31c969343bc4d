export const MAX_AMOUNT_PHP = 10_000_000

const groupingFormat = new Intl.NumberFormat('en-US')

export function formatPesos(amountPhp: number): string {
  return `${amountPhp < 0 ? '-' : ''}₱${groupingFormat.format(Math.abs(amountPhp))}`
}

/**
 * Parses an amount as people type it ("₱5,000", "P5000", "PHP 5,000.00", "5 000").
 * Returns null unless `text` is a whole number of pesos. A separator must precede exactly three
 * digits, so "5,50" is rejected rather than read as 550.
 */
export function parsePesos(text: string): number | null {
  const digits = /^(?:₱|php|p)?\s*(\d+(?:[,\s]\d{3})*)(?:\.0{0,2})?\s*(?:php|pesos?)?$/i.exec(
    text.normalize('NFKC').trim()
  )?.[1]
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''))
}
