type QrPhPayment = { merchantName: string; amountPhp: number; reference: string }

function encodeField(tag: string, value: string): string {
  return `${tag}${String(value.length).padStart(2, '0')}${value}`
}

/** CRC-16/CCITT-FALSE, as four uppercase hex digits. */
export function computeCrc16(text: string): string {
  let crc = 0xffff
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff
  }
  return crc.toString(16).toUpperCase().padStart(4, '0')
}

function toMerchantField(merchantName: string): string {
  const asciiName = merchantName.normalize('NFKD').replace(/[^ -~]/g, '')
  return asciiName.trim().slice(0, 25) || 'Pugad landlord'
}

/** Returns an EMVCo merchant-presented payload whose acquirer does not exist. */
export function createQrPhPayload({ merchantName, amountPhp, reference }: QrPhPayment): string {
  const payload = [
    encodeField('00', '01'),
    encodeField('01', '12'),
    encodeField('28', encodeField('00', 'ph.ppmi.p2m') + encodeField('01', 'TESTPHM0XXX')),
    encodeField('52', '6513'),
    encodeField('53', '608'),
    encodeField('54', amountPhp.toFixed(2)),
    encodeField('58', 'PH'),
    encodeField('59', toMerchantField(merchantName)),
    encodeField('60', 'Manila'),
    encodeField('62', encodeField('05', reference)),
    '6304'
  ].join('')
  return payload + computeCrc16(payload)
}
