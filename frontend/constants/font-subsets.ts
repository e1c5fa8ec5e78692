// In the web build, `metro.config.js` puts this in place of the font packages. `scripts/subset-fonts.ts` writes the files.
import createIconSet from '@expo/vector-icons/createIconSet';

export const Nunito_400Regular = require('../generated/Nunito_400Regular.woff2');
export const Nunito_600SemiBold = require('../generated/Nunito_600SemiBold.woff2');
export const Nunito_700Bold = require('../generated/Nunito_700Bold.woff2');

export default createIconSet(
  require('../generated/icons.json'),
  'material-community',
  require('../generated/icons.woff2'),
);
