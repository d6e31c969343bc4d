import { foldText } from '../../rules/textNormalization.ts'

export const REDACTION_MARK = '[removed]'

const EMAIL_OR_HANDLE = /[\w.+-]{0,64}@[\w.-]+/g
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.|(?:m|t|wa)\.me\/|(?:fb|facebook|instagram)\.com\/)\S+/gi
// Seven or more digits, unless they form an ISO date or a price range such as 3000-5000.
const PHONE_NUMBER =
  /(?<![\d-])(?!\d{4}-\d\d-\d\d\b|[1-9]\d{1,2}00 ?- ?\d{2,3}00\b)\+?\(?\d(?:[ ().-]{0,3}\d){6,}/g
const WORD = /[\p{L}\p{M}]+/gu

/** Returns a function that removes contact details and each word of `names` from a text. */
export function createRedactor(names: string[]): (text: string) => string {
  const nameWords = new Set(
    names
      .flatMap((name) => name.match(WORD) ?? [])
      .flatMap((word) => (word[1] ? foldText(word) : []))
  )
  return (text) =>
    text
      .replace(WEB_ADDRESS, REDACTION_MARK)
      .replace(EMAIL_OR_HANDLE, REDACTION_MARK)
      .replace(PHONE_NUMBER, REDACTION_MARK)
      .replace(WORD, (word) => (nameWords.has(foldText(word)) ? REDACTION_MARK : word))
}
