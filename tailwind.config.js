const {getColorVariableName, PALETTES} = require('./src/constants/colors');

// ThemeScope sets the variables, so one class serves both themes.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [
    name,
    `var(${getColorVariableName(name)})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {...colors, transparent: 'transparent'},
    borderRadius: {
      none: '0px',
      small: '10px',
      medium: '16px',
      large: '24px',
      extraLarge: '32px',
      full: '9999px',
    },
    // Android resolves a font by file name, so each weight is its own family.
    fontFamily: {
      poppins: ['Poppins-Regular'],
      'poppins-medium': ['Poppins-Medium'],
      'poppins-semibold': ['Poppins-SemiBold'],
    },
    fontSize: {
      display: ['34px', {lineHeight: '42px', letterSpacing: '-0.8px'}],
      titleLarge: ['28px', {lineHeight: '36px', letterSpacing: '-0.5px'}],
      titleMedium: ['22px', {lineHeight: '28px', letterSpacing: '-0.3px'}],
      titleSmall: ['18px', {lineHeight: '24px', letterSpacing: '-0.2px'}],
      headline: ['16px', '22px'],
      body: ['15px', '22px'],
      label: ['14px', '20px'],
      labelSmall: ['13px', '18px'],
      // A line height misaligns the text of a single-line input on iOS.
      input: '16px',
    },
  },
};
