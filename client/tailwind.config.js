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
      },
      fontFamily: { regular: 'InterRegular', medium: 'InterSemiBold', heavy: 'InterBold' },
    },
  },
};
