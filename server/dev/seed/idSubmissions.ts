import sharp from 'sharp'

import type { Context } from '../../src/context.ts'
import type { User } from '../../src/modules/accounts/schemas.ts'
import { storeImage } from '../../src/modules/media/service.ts'
import { decideIdSubmission, submitId } from '../../src/modules/verification/service.ts'
import type { SeedContext } from './seedContext.ts'

const PORTRAIT = `<circle cx="200" cy="170" r="80" fill="#C68B63"/>
  <path d="M116 170a84 90 0 0 1 168 0q-40-20-60-56q-40 44-108 56" fill="#2B2118"/>
  <path d="M50 400a150 135 0 0 1 300 0" fill="#2F5BD7"/>`

function drawSpecimenId(name: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#EEF3FB"/><rect width="860" height="100" fill="#1F2A44"/>
    <text x="40" y="64" font-size="36" fill="white">SPECIMEN ID</text>
    <rect x="40" y="160" width="280" height="280" fill="white"/>
    <g transform="translate(40 160) scale(.7)">${PORTRAIT}</g>
    <text x="360" y="220" font-size="24" fill="#5B647A">Name</text>
    <text x="360" y="270" font-size="40" fill="#1F2A44">${name}</text>
    <text x="360" y="350" font-size="24" fill="#5B647A">Number</text>
    <text x="360" y="400" font-size="40" fill="#1F2A44">0000-0000-0000</text></svg>`
}

const SELFIE = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 400 400">
  <rect width="400" height="400" fill="#FFF3D6"/>${PORTRAIT}</svg>`

async function submitSpecimen(context: Context, user: User): Promise<string> {
  async function uploadDrawing(svg: string): Promise<string> {
    const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer()
    return (await storeImage(context, user.id, 'id_document', bytes)).url
  }
  const frontUrl = await uploadDrawing(drawSpecimenId(user.name))
  const selfieUrl = await uploadDrawing(SELFIE)
  return (await submitId(context, user.id, { frontUrl, selfieUrl })).id
}

/** Leaves the ninth and tenth renters pending, the eleventh rejected and the last with no ID. */
export async function seedIdSubmissions({ context, logins, renters }: SeedContext): Promise<void> {
  for (const renter of renters.slice(8, 10)) await submitSpecimen(context, renter)
  for (const renter of renters.slice(10, 11)) {
    await decideIdSubmission(context, logins.moderator.id, await submitSpecimen(context, renter), {
      approved: false,
      reason: 'The photo of your ID is too blurry to read.'
    })
  }
}
