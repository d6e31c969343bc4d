import { replaceEqualDeep } from '@tanstack/react-query'

/** A `memo` comparator for list rows, whose data is copied whenever its index changes. */
export function haveEqualProps<Props>(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous
}
