/** Splits a comma-separated list. `\n` also separates, so that long lists can wrap. */
function parseList(list: string): string[] {
  return list
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean)
}

/** Politeness particles, removed before phrases are matched because they can appear anywhere. */
export const PARTICLES = new Set(parseList('po, poh, ho, pa, na, din, rin, lang, lng, naman, nga'))

/** Words and phrases that do not change which answer is right. */
const STOP_PHRASES = `
  a, an, the, is, are, am, be, was, do, does, did, will, would, should, can, could, may, must
  i, im, me, my, mine, we, us, our, you, u, your, ur, it, its, this, that, there, here, they, any
  of, in, on, at, to, for, from, by, with, and, or, if, as, so, about, per, up, out, some, also
  what, whats, which, who, how, have, has, got, get, need, needed, want, know, ask, tell, just
  still, already, yet, really, usually, exact, exactly, only, like, use, provide, provided, own
  hi, hello, hey, good morning, good afternoon, good evening, good day, please, pls, plz, thanks
  thank you, maam, mam, sir, miss, ate, kuya, sis, boss, interested, inquire, wondering, question
  ok, okay, fine, allow, allowed, accept, permitted, possible, friendly, policy, good, required
  require, room, unit, place, bed, bedspace, apartment, condo, dorm, house, listing, area, building
  month, tenant, person, home, at night
  ang, ng, sa, si, mga, ay, ba, bang, kaya, yung, ung, iyong, yan, ito, to, nito, niyan, n, o, eh
  ako, akong, ko, kong, kami, kaming, namin, kayo, kayong, nyo, niyo, ninyo, inyo, mo, ka, siya
  meron, merong, mayroon, mayroong, wala ba, wala bang, ano, anong, anu, sino, para, kung, pag, kapag
  dyan, jan, diyan, dito, doon, dun, mag, naka, nag, ma, yun, sana, tanong, salamat, kada, buwan
  pwede, pwedeng, puwede, pwde, pede, pde, bawal, tumatanggap, gamitin, gumamit
  kailangan, sarili, sariling, kwarto, kuwarto, bahay, lugar, loob, sa gabi, isa, isang, paano, pano
  magandang umaga, magandang hapon, magandang gabi, magandang araw`

/**
 * Terms that say what is asked about a topic, and never select an answer by themselves.
 * An entry must still contain them: a wifi entry with no price does not answer "how much".
 */
const ASPECTS = {
  cost: `how much, how mch, hm, magkano, mgkano, mgkno, magkanu, tagpila, price, presyo, rate, cost
    fee, charge, may bayad, pesos, php`,
  time: 'when, what time, time, hour, anong oras, oras, kailan, kelan, until, hanggang, date, schedule',
  count: 'how many, ilan, ilang',
  included:
    'include, included, inclusive, inclusion, kasama, kasali, libre, free, separate, hiwalay',
  where: 'where, saan, san, nasaan, asan'
}

const TOPICS = {
  rent: 'rent, rental, renta, upa, monthly, buwanan',
  deposit: 'deposit, deposito, security deposit, dep, months deposit, month deposit',
  advance: 'advance, months advance, month advance',
  movein: 'move in, movein, moving in, lipat, lumipat, makalipat, maglipat',
  moveout: 'move out, moving out, aalis, umalis',
  total: 'total, lahat, all in, cash out, cashout',
  available: `available, availability, avail, vacant, vacancy, bakante, slot, slots left, beds left
    occupied, taken`,
  address: 'address, location, located, loc, lokasyon, banda',
  gender: `gender, male, female, men, women, boy, girl, lady, ladies, guy, lalaki, babae, panlalaki
    pambabae, coed, mixed`,
  amenities: 'amenity, amenities, facility, facilities',
  rules: 'rule, house rules, patakaran',
  curfew:
    'curfew, curfue, kurpyu, come home late, go home late, get home late, be home, umuwi ng late, late umuwi, umuwi',
  close: 'close, closed, closing, lock, locked, sara, sarado, nagsasara, magsasara, sinasara',
  open: 'open, opening, bukas, nagbubukas',
  visitor:
    'visitor, guest, bisita, dalaw, dumalaw, bumisita, friends visit, friend visit, friend, kaibigan',
  overnight: 'overnight, sleep over, sleepover, stay over, makitulog, matulog',
  water: 'water, tubig, water bill, maynilad',
  electricity:
    'electricity, electric, electric bill, electricity bill, kuryente, ilaw, meralco, power',
  submeter: 'submeter, submetered, sub meter, meter, metro, kuntador',
  wifi: 'wifi, wi fi, internet, net, internet connection',
  speed: 'speed, fast, mabilis, kabilis, bilis, gaano kabilis, mbps, ilang mbps, how many mbps',
  aircon:
    'aircon, ac, a c, air con, airconditioned, air conditioned, air conditioning, air conditioner',
  bathroom: 'bathroom, cr, comfort room, toilet, banyo, restroom, private bathroom, private cr',
  cooking: 'cook, cooking, kitchen, luto, magluto, pagluluto, lutuan, kusina',
  laundry: `laundry, laba, maglaba, labahan, paglalaba, wash clothes, wash my clothes
    maglaba ng damit, labada`,
  furnished: 'furnished, fully furnished, furniture, may gamit',
  parking:
    'parking, parking slot, parking space, i park, to park, paradahan, iparada, garahe, garage',
  car: 'car, kotse, sasakyan, vehicle',
  motorcycle: 'motorcycle, motor, motorbike',
  pet: 'pet, alaga, alagang, hayop',
  cctv: 'cctv, camera, security camera',
  guard: 'guard, security guard, security, guwardiya, gwardya, sekyu',
  study: 'study, aral, aralan',
  fridge: 'fridge, refrigerator, ref',
  appliance: 'appliance',
  bring: 'bring, bringing, magdala, magdadala, dalhin',
  locker: 'locker',
  requirement: 'requirement, reqs, document, dokumento, papeles, ipasa, submit',
  minimum: 'minimum, min, short term, shortest, pinakamaikli',
  term: 'stay, contract, lease, kontrata, how long, gaano katagal, ilang months, ilang buwan, how many months',
  occupant: 'people, pax, tao, occupant, roommate, share, sharing, capacity',
  dues: 'dues, association dues, assoc dues, condo dues, association',
  refund:
    'refund, refundable, back, return, returned, ibabalik, maibabalik, ibalik, nirerefund, mababawi',
  pay: 'pay, payment, bayad, magbayad, bayaran, magbabayad, nagbabayad, pagbabayad',
  method: 'method, mode, option, paraan, bank transfer, bank',
  check: 'checks, cheque, tseke, pdc, post dated checks, post dated check',
  due: 'due, due date, deadline',
  smoking:
    'smoke, smoking, smoker, cigarette, vape, vaping, yosi, sigarilyo, manigarilyo, paninigarilyo',
  alcohol: 'alcohol, drink, drinking, liquor, beer, alak, inom, uminom, inuman',
  pool: 'pool, swimming pool, swimming',
  viewing:
    'viewing, view it, view the, i view, see the, see it, ocular, tripping, makita, tingnan, tignan, silipin',
  flood: 'flood, flooding, flooded, flood free, flood prone, baha, bahain, binabaha, bumabaha',
  storm: 'typhoon, storm, bagyo',
  child: 'child, children, kid, baby, toddler, bata, anak',
  couple: 'couple, married, asawa, magasawa, live in, partner, spouse, wife, husband',
  discount: 'discount, negotiable, negotiate, nego, tawad, tumawad, last price, bawas',
  commute:
    'commute, direction, get there, go there, papunta, pumunta, sakay, sasakyan papunta, sumakay',
  near: 'near, nearby, close to, malapit, walking distance',
  student: 'student, estudyante',
  noise: 'noise, noisy, quiet, maingay, ingay, tahimik',
  safe: 'safe, safety, ligtas',
  repair: 'repair, maintenance, fix, ipaayos',
  cleaning: 'clean, cleaning, housekeeping, linis, naglilinis',
  meal: 'meal, food, pagkain',
  penalty: 'penalty, multa, late fee',
  reservation: 'reservation, reserve, magpareserve'
}

export type Term = keyof typeof ASPECTS | keyof typeof TOPICS | 'dog' | 'cat'

export const ASPECT_TERMS = new Set(Object.keys(ASPECTS))

/** Topics too vague to select an FAQ whose other topics were not asked about. */
export const VAGUE_TOPICS = new Set<string>([
  'available',
  'safe',
  'near',
  'speed',
  'noise',
  'open',
  'close',
  'rent',
  'rules',
  'total'
] satisfies Term[])

/** Asking to bring one of these differs from asking whether the listing has one. */
export const EQUIPMENT_TOPICS = new Set<string>([
  'fridge',
  'aircon',
  'furnished',
  'wifi',
  'cctv',
  'locker'
] satisfies Term[])

/** Phrases that stand for more than one term. */
const COMPOUNDS: [phrases: string, terms: Term[]][] = [
  ['utilities, utility, bills', ['water', 'electricity']],
  ['dog, aso, puppy, tuta', ['pet', 'dog']],
  ['cat, pusa, kitten', ['pet', 'cat']],
  ['ilang months deposit, ilang buwan deposit', ['count', 'deposit']],
  ['ilan sa isang, how many in, how many per', ['count', 'occupant']],
  ['kailan bayaran, kailan ang bayaran', ['time', 'due']]
]

function listPhrases(phrases: string, terms: string[]): [string, string[]][] {
  return parseList(phrases).map((phrase) => [phrase, terms])
}

/** The terms that each known word or phrase stands for. A stop phrase stands for none. */
export const TERMS_BY_PHRASE = new Map([
  ...listPhrases(STOP_PHRASES, []),
  ...Object.entries({ ...ASPECTS, ...TOPICS }).flatMap(([term, phrases]) =>
    listPhrases(phrases, [term])
  ),
  ...COMPOUNDS.flatMap(([phrases, terms]) => listPhrases(phrases, terms))
])
