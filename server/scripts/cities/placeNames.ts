/** Ignores case, accents, punctuation, initials, "City of", "Poblacion" and ", Province". */
export function toNameKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^poblacion, |, .*$/g, '')
    .replace(/^.*\b(city|province) of | city\s*$|\bpob(lacion\b|\.)|^dr\.| [a-z]\.(?= )/g, '')
    .replace(/\bsta\./, 'santa')
    .replace(/\bsto\./, 'santo')
    .replace(/\bgen\./, 'general')
    .replace(/\bpres\./, 'president')
    .replace(/[^a-z]/g, '')
}

/** Also merges Spanish and Filipino spellings, and the parts of a divided barangay. */
export function toPhoneticKey(name: string): string {
  const undividedName = name.replace(
    /\b(north|south|east|west|norte|sur|upper|lower|proper|centro|viejo|i+)\b(?!-)/gi,
    ''
  )
  return toNameKey(undividedName)
    .replace(/qu|c/g, 'k')
    .replace(/j/g, 'h')
    .replace(/z/g, 's')
    .replace(/v/g, 'b')
    .replace(/ng/g, 'n')
    .replace(/[ouw]+/g, 'u')
    .replace(/[eiy]+/g, 'i')
    .replace(/(.)\1/g, '$1')
}
