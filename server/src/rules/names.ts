const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i

/** Returns the first name and last initial: "Ana Lopez" becomes "Ana L.". */
export function abbreviateName(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.split(/[\s,]+/)
  const initial = otherNames
    .filter((name) => !NAME_SUFFIX.test(name))
    .flatMap((name) => /\p{L}/u.exec(name) ?? [])
    .at(-1)
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName
}

/** Landlords already appear by full name on their listings; everyone else is abbreviated. */
export function getPublicName(user: { name: string; isLandlord: boolean }): string {
  return user.isLandlord ? user.name : abbreviateName(user.name)
}
