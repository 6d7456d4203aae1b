const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: require('./src/theme/colors.json'),
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['22px', '28px'],
      '2xl': ['28px', '34px'],
    },
    extend: {
      spacing: { badge: '24px', touch: '48px', input: '50px', button: '52px' },
    },
  },
};
