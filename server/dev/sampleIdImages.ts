import sharp from 'sharp'

const SKIN_COLORS = ['#C68B63', '#D9A279', '#B27650']
const SHIRT_COLORS = ['#2F5BD7', '#0B7A5B', '#C2572F', '#6B4BB8']

/** Draws a cartoon face in a 400 × 400 box. The same name always gets the same colours. */
function drawPortrait(name: string): string {
  const skinColor = SKIN_COLORS[name.length % SKIN_COLORS.length]
  const shirtColor = SHIRT_COLORS[name.charCodeAt(0) % SHIRT_COLORS.length]
  return `<path d="M108 180a92 104 0 0 1 184 0v60q0 30-30 30H138q-30 0-30-30z" fill="#2B2118"/>
    <path d="M48 400q0-104 116-112h72q116 8 116 112z" fill="${shirtColor}"/>
    <path d="M170 240h60v50a30 28 0 0 1-60 0z" fill="${skinColor}"/>
    <path d="M170 240h60v30q-30 20-60 0z" fill="black" opacity=".12"/>
    <ellipse cx="200" cy="178" rx="72" ry="86" fill="${skinColor}"/>
    <path d="M124 176a76 92 0 0 1 152 0q-30-18-48-54q-40 44-104 54" fill="#2B2118"/>
    <g fill="#2B2118"><circle cx="172" cy="190" r="6"/><circle cx="228" cy="190" r="6"/></g>
    <path d="M178 224q22 18 44 0" fill="none" stroke="#7A3B2E" stroke-width="5"
      stroke-linecap="round"/>`
}

function drawField(label: string, value: string, y: number): string {
  const escapedValue = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
  return `<text x="300" y="${y}" font-size="18" fill="#5B647A">${label}</text>
    <text x="300" y="${y + 38}" font-size="32" font-weight="bold" fill="#1F2A44">${escapedValue}</text>`
}

function renderJpeg(width: number, height: number, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif">${content}</svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}

/** Returns a JPEG of a card on a table. It is marked as a sample and resembles no real ID. */
export function renderSampleIdCard(name: string): Promise<Buffer> {
  return renderJpeg(
    1000,
    600,
    `<rect width="1000" height="600" fill="#CDB79A"/>
    <g transform="translate(110 70) rotate(-2 390 230)">
      <rect x="6" y="10" width="780" height="460" rx="28" fill="black" opacity=".18"/>
      <rect width="780" height="460" rx="28" fill="#EEF3FB"/>
      <path d="M0 92V28Q0 0 28 0h724q28 0 28 28v64z" fill="#1F2A44"/>
      <text x="36" y="58" font-size="32" font-weight="bold" fill="white">SAMPLE CARD</text>
      <text x="744" y="56" font-size="22" text-anchor="end" fill="#FFB627">NOT A VALID ID</text>
      <rect x="36" y="140" width="228" height="264" fill="white"/>
      <svg x="36" y="140" width="228" height="264" viewBox="48 48 304 352">${drawPortrait(name)}</svg>
      ${drawField('Name', name, 160)}
      ${drawField('Date of birth', 'January 1, 2000', 256)}
      ${drawField('Number', '0000-0000-0000', 352)}
    </g>`
  )
}

/** Returns a JPEG of the face that `renderSampleIdCard` draws for `name`. */
export function renderSampleSelfie(name: string): Promise<Buffer> {
  return renderJpeg(
    600,
    800,
    `<rect width="600" height="800" fill="#FFF3D6"/>
    <g transform="translate(-100 0) scale(2)">${drawPortrait(name)}</g>`
  )
}
