const { light, fixed } = require('./src/theme/colours.json');

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...fixed,
        ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
        // Tailwind's reset gives this shade to empty inputs on the web.
        gray: { 400: 'var(--muted)' },
      },
      keyframes: { 'slide-up': { from: { transform: 'translateY(100%)' } } },
      animation: { 'slide-up': 'slide-up 200ms ease-out' },
      fontFamily: { regular: 'InterRegular', medium: 'InterSemiBold', heavy: 'InterBold' },
    },
  },
};
