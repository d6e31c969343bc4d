import tokens from '@/constants/tokens.json'

const INPUT_FONT_SIZE = '15px'

// On a phone, tab labels do not scale and a tab's title shrinks to fit. A browser ignores both props.
const UNSCALED_SELECTOR = '[role=tab] *, .text-title.flex-1'

const styleSheet = document.head.appendChild(document.createElement('style'))

/** Imitates the phone's text size setting, which scales text and neither icons nor spacing. */
export function setTextScale(scale: number): void {
  const textRules = Object.entries(tokens.fontSizes).map(
    ([name, [fontSize, lineHeight]]) => `#root .text-${name}:not(${UNSCALED_SELECTOR}) {
      font-size: calc(${fontSize} * ${scale});
      line-height: calc(${lineHeight} * ${scale});
    }`
  )
  const inputRule = `#root :is(input, textarea) { font-size: calc(${INPUT_FONT_SIZE} * ${scale}) }`
  styleSheet.textContent = scale === 1 ? '' : [...textRules, inputRule].join('\n')
}
