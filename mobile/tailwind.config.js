const path = require('node:path');
// Tailwind's configuration loader transpiles this TypeScript module.
const { PALETTES } = require('./src/theme/colors');

// Each colour is a variable that PaletteProvider sets: `bg-surfaceSubtle`, `border-inputBorder`.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: { field: '12px', card: '16px', sheet: '24px', hero: '28px' } },
  },
};
