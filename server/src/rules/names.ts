const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i
const SURNAME_PARTICLE = /^(?:de|del|dela|delas|delos|la|las|los|san|sta|sto)\.?$/i
/** "Ma." abbreviates Maria, and precedes the name that its bearer goes by. */
const FIRST_NAME_PREFIX = /^ma\.?$/i

/** Returns the first name and the surname's initial: "Juan Dela Cruz" becomes "Juan D.". */
export function abbreviateName(fullName: string): string {
  const [firstWord = '', ...laterWords] = fullName.split(/[\s,]+/)
  const names = laterWords.filter((word) => /\p{L}/u.test(word) && !NAME_SUFFIX.test(word))
  const hasPrefix = FIRST_NAME_PREFIX.test(firstWord) && names.length > 1
  const firstName = hasPrefix ? `${firstWord} ${names.shift()}` : firstWord

  let surnameIndex = names.length - 1
  while (SURNAME_PARTICLE.test(names[surnameIndex - 1] ?? '')) surnameIndex--
  const initial = names[surnameIndex]?.match(/\p{L}/u)?.[0]
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName
}

/** Landlords already appear by full name on their listings; everyone else is abbreviated. */
export function getPublicName(user: { name: string; isLandlord: boolean }): string {
  return user.isLandlord ? user.name : abbreviateName(user.name)
}
