import type { Page } from '@playwright/test'

/**
 * Returns each visible text that extends past the screen's side or its own control, or has a word
 * broken across lines. Text may scroll sideways or end in an ellipsis.
 */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 2

    function hasAncestor(
      element: Element | null,
      isMatch: (style: CSSStyleDeclaration) => boolean
    ): boolean {
      return (
        element !== null &&
        (isMatch(getComputedStyle(element)) || hasAncestor(element.parentElement, isMatch))
      )
    }

    function listWordRects(node: Node): DOMRect[][] {
      // A sentence may wrap at a hyphen, but a label such as "I-approve" must not.
      return [...node.textContent.matchAll(/^I-\p{L}+$|[\p{L}\d₱,]+/gu)].map(
        ({ 0: word, index }) => {
          const range = new Range()
          range.setStart(node, index)
          range.setEnd(node, index + word.length)
          return [...range.getClientRects()]
        }
      )
    }

    function isOverflowing(node: Node): boolean {
      const element = node.parentElement
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) return false
      const wordRects = listWordRects(node)
      if (wordRects.some((rects) => new Set(rects.map(({ top }) => top)).size > 1)) return true
      if (hasAncestor(element, ({ textOverflow }) => textOverflow === 'ellipsis')) return false
      if (hasAncestor(element, ({ overflowX }) => overflowX === 'auto')) return false
      const bounds = (
        element.closest('[role=button], [role=radio]') ?? document.body
      ).getBoundingClientRect()
      const maxRight = Math.min(bounds.right, innerWidth) + TOLERANCE
      const minLeft = Math.max(bounds.left, 0) - TOLERANCE
      return wordRects.flat().some(({ left, right }) => left < minLeft || right > maxRight)
    }

    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT)
    const texts: string[] = []
    while (walker.nextNode()) {
      if (isOverflowing(walker.currentNode)) texts.push(walker.currentNode.textContent)
    }
    return texts
  })
}
