const { palettes } = require('./theme/palette');

const type = (size, line) => [`${size}px`, `${line}px`];
const font = (name) => [name, 'system-ui', 'sans-serif'];

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx', './theme/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a touch screen a hover colour would stay after the tap.
  future: { hoverOnlyWhenSupported: true },
  // Each weight is a font file of its own, so weights are chosen by family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#ffffff',
      black: '#000000',
      // Tailwind's reset colours placeholders with this shade.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: { regular: font('Inter'), medium: font('InterMedium'), bold: font('InterBold') },
    fontSize: {
      display: type(28, 34),
      title: type(22, 28),
      header: type(20, 25),
      row: type(17, 22),
      input: type(16, 21),
      body: type(15, 20),
      detail: type(13, 18),
      label: type(11, 13),
    },
  },
};
