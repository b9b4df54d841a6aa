module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is light only, whatever the device prefers.
  darkMode: 'class',
  theme: { extend: { colors: require('./utils/colors.json') } },
};
