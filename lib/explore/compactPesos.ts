/** "₱3.8k". Hermes on iOS has no compact number notation. */
export function formatCompactPesos(amountPhp: number): string {
  if (amountPhp < 1000) return `₱${amountPhp}`
  const thousands = Math.round(amountPhp / 100) / 10
  if (thousands < 100) return `₱${thousands}k`
  const wholeThousands = Math.round(thousands)
  return wholeThousands < 1000 ? `₱${wholeThousands}k` : `₱${Math.round(thousands / 100) / 10}M`
}

/** "₱2.5k–8k", or one amount when both ends read the same. */
export function formatCompactPesoRange(minPhp: number, maxPhp: number): string {
  const [min, max] = [formatCompactPesos(minPhp), formatCompactPesos(maxPhp)]
  return min === max ? min : `${min}–${max.replace('₱', '')}`
}
