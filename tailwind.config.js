const tokens = require('./constants/tokens.json')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android ignores a weight on a loaded font, so each weight is a family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: tokens.colors,
    fontFamily: tokens.fontFamilies,
    fontSize: tokens.fontSizes,
    extend: { borderRadius: tokens.radii }
  }
}
