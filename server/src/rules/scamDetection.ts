import { foldText } from './textNormalization.ts'

export type ScamKind = 'payment' | 'otp'

/** Returns a pattern that matches any one of `alternatives` as whole words. */
function matchAny(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`)
}

/** Up to four other words. */
const GAP = '(?: \\w+){0,4}'
// Filipino verbs take prefixes, so their patterns start with \w{0,6}.
const PAY = 'pay|paid|payment|settle|\\w{0,6}baya[dr]\\w*'
const GIVE =
  '\\w{0,6}send|sned|transfer|wire|remit|give|\\w{0,6}padala\\w*|\\w{0,6}bigay|\\w{0,3}hulog'
const WALLET = 'g ?c\\w?sh|maya|paymaya|palawan|cebuana|western union|bdo|bpi|cash in|load'
const UPFRONT_MONEY = 'fee|\\w{0,2}deposito?|down ?payment|dp|mag ?down|(?<!in )advance'
const VIEW = 'view\\w*|visit|see|seeing|ocular|tripping|\\w{0,4}kita|tingin|ting?nan|silip\\w*'
const NEGATION = 'no|not|never|dont|wont|without|wala\\w*|hindi|di|huwag|wag'

const PAYMENT_VERB = matchAny(PAY)
const TRANSFER_VERB = matchAny(GIVE, 'need', 'kailangan')
const MONEY = matchAny('amount', 'money', 'pera', 'rent', 'month', 'reservation', 'pang ?reserve')
const MONEY_TERM = matchAny(UPFRONT_MONEY)
const WALLET_OR_RESERVATION = matchAny(WALLET, 'res\\w{0,3}vation', 'reserve')
const AMOUNT = matchAny('amount')
const BEFORE_VIEWING = matchAny(
  `(?:before|b4|prior|bago|until|hangga\\w*)${GAP} (?:${VIEW}|\\w{0,3}punta|come|address)`,
  '(?:viewing|inspection|holding|commitment|res\\w{0,3}vation) fee',
  `(?:to|para|pra|pang|can)${GAP} (?:ma|i)?(?:reserved?|hold|secure|lock|sure|book|sayo)`,
  `(?:${PAY}|${GIVE}|${UPFRONT_MONEY}|amount|money)${GAP} (?:muna|first(?! month| of| floor))`,
  `muna${GAP} (?:${UPFRONT_MONEY}|amount)`,
  `(?:${VIEW})${GAP} (?:once|later|only after)`,
  `(?:then|saka|tsaka|tapos)${GAP} (?:${VIEW}|show|schedule)`,
  `(?:${PAY}|amount)${GAP} viewing`,
  'upfront|unahan|last slot|abroad|overseas|no need to view|mareserve',
  `bago${GAP} (?:pa){0,2}pas[ou]k\\w*`,
  `(?:courier|deliver|ship|lbc)${GAP} (?:keys?|susi)`,
  'reservation(?: is)? amount'
)
const VIEWING_WITHHELD = matchAny(
  `no${GAP} (?:fee|deposit|payment) no view\\w*`,
  `(?:${NEGATION})(?: \\w+){0,6} (?:unless|hangga\\w*)${GAP} (?:${PAY}|${UPFRONT_MONEY})`
)
const PAYMENT_REASSURANCE = matchAny(
  `(?:${NEGATION})(?! worry)${GAP} (?:${PAY}|${GIVE}|${UPFRONT_MONEY})`,
  `(?:before|bago)${GAP} (?:${PAY}|paying)`,
  `(?:after|pagkatapos)${GAP} (?:${VIEW})`,
  `(?:${VIEW})(?: \\w+){0,2} (?:muna|first)`
)
const RENTER_QUESTION = matchAny(
  'magkano|how much|(?:do|should|can) (?:i|we) (?:need|have|pay)|is there|may (?:\\w+ ){1,3}ba'
)
const WARNING = matchAny('ingat (?:\\w+ )?sa|beware of|watch out for|someone asked|may nanghingi')

const SECRET_CODE = matchAny(
  'otp|o t p|mpin|one time (?:pin|password|passcode|code)',
  '(?:ver\\w+|security|authentication|confirmation|login|reset|sms) code',
  '(?:6|six) digits?|anim na (?:numero|digit)',
  `pin${GAP} (?:${WALLET})|(?:${WALLET})${GAP} pin`,
  `code${GAP} (?:\\w{0,3}text\\w*|sms|received|dumating|natanggap|phone|your number|${WALLET})`,
  `(?:\\w{0,2}receive\\w*|darating|dumating|natanggap)${GAP} code`
)
const CODE_REQUEST = matchAny(
  GIVE,
  'paki\\w+|pk\\w+|patingin|please|pls|tell|share|forward|provide|reply|read|type|enter|need',
  'kailangan|hingi\\w*|akin na|screenshot|what|whats|ano\\w{0,2}|can i have'
)
const CODE_REASSURANCE = matchAny(
  `(?:${NEGATION})(?! worry)${GAP} (?:${GIVE}|share|tell|ask|need|\\w{0,4}hingi)`
)

/** Splits `text` into clauses of space-separated words, with each peso sum replaced by `amount`. */
function splitClauses(text: string): string[] {
  return foldText(text)
    .replace(/\bo\.t\.p\b\.?/g, 'otp')
    .replace(
      /(?:₱|\bphp|\bp|\b)(?:\d{1,3}(?:,\d{3}){1,2}|\d{3,6}|\d{1,2}(?:\.\d)?k)\b/g,
      ' amount '
    )
    .split(/[.,;!?\n]|\b(?:but|pero)\b/)
    .map((clause) => clause.replace(/[^a-z0-9]+/g, ' ').trim())
    .filter(Boolean)
}

function mentionsPayment(text: string): boolean {
  return (
    PAYMENT_VERB.test(text) ||
    MONEY_TERM.test(text) ||
    (TRANSFER_VERB.test(text) && MONEY.test(text)) ||
    (WALLET_OR_RESERVATION.test(text) && AMOUNT.test(text))
  )
}

function asksForPayment(clauses: string[]): boolean {
  if (VIEWING_WITHHELD.test(clauses.join(' '))) return true
  const demandText = clauses
    .filter((clause) => ![PAYMENT_REASSURANCE, RENTER_QUESTION].some((rule) => rule.test(clause)))
    .join(' ')
  return mentionsPayment(demandText) && BEFORE_VIEWING.test(demandText)
}

function asksForCode(clauses: string[]): boolean {
  const requestText = clauses.filter((clause) => !CODE_REASSURANCE.test(clause)).join(' ')
  return SECRET_CODE.test(requestText) && CODE_REQUEST.test(requestText)
}

/** Classifies a message that asks for a one-time code, or for money before a viewing. */
export function detectScam(text: string): ScamKind | null {
  const clauses = splitClauses(text).filter((clause) => !WARNING.test(clause))
  if (asksForCode(clauses)) return 'otp'
  return asksForPayment(clauses) ? 'payment' : null
}
