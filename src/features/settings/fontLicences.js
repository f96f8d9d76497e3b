import apacheLicense from './licences/apacheLicense.json';
import openFontLicense from './licences/openFontLicense.json';

/** The bundled fonts. Both licences require their full text to accompany the font. */
export const FONT_LICENCES = [
  {
    fontName: 'Outfit',
    icon: 'format-font',
    author: 'The Outfit Project Authors',
    licenceName: 'SIL Open Font License 1.1',
    paragraphs: openFontLicense,
  },
  {
    fontName: 'Material Design Icons',
    icon: 'shape-outline',
    author: 'Pictogrammers',
    licenceName: 'Apache License 2.0',
    paragraphs: apacheLicense,
  },
];
