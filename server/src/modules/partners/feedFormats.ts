import { Eta } from 'eta'

import { VIEWS_DIRECTORY } from '../../http/pages.ts'
import { toManilaDate } from '../../rules/calendar.ts'
import type { PublicListing } from './publicListing.ts'

export type FeedFormat = {
  contentType: string
  header: string
  separator: string
  footer: string
  formatListing: (listing: PublicListing) => string
}

// XML 1.0 forbids these even as character references.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' }

/** Escapes element text with named entities only, since some feed parsers decode no others. */
function escapeXmlText(value: unknown): string {
  return String(value)
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character] ?? '')
}

const templates = new Eta({
  views: VIEWS_DIRECTORY,
  autoEscape: true,
  escapeFunction: escapeXmlText,
  cache: true
})

export const TROVIT_FORMAT: FeedFormat = {
  contentType: 'application/xml',
  header: '<?xml version="1.0" encoding="utf-8"?>\n<trovit>\n',
  separator: '',
  footer: '</trovit>\n',
  formatListing(listing) {
    const date = toManilaDate(listing.publishedAt).split('-').reverse().join('/')
    return templates.render('trovitAd', { listing, date })
  }
}

export const JSON_FORMAT: FeedFormat = {
  contentType: 'application/json',
  header: '{"items":[\n',
  separator: ',\n',
  footer: '\n]}\n',
  formatListing: (listing) => JSON.stringify(listing)
}
