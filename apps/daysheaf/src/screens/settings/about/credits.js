/** Works that the app uses without a package's licence file to credit them. */
export const CREDITS = [
  {
    name: 'Inter',
    licence: 'Typeface, OFL-1.1',
    notice: 'The typeface Inter, from https://github.com/rsms/inter.',
    textOfPackage: '@expo-google-fonts/inter',
  },
  {
    name: 'Ionicons',
    licence: 'Icons, MIT',
    notice:
      'Copyright (c) 2015-present Ionic (https://ionic.io). Ionicons is under the MIT licence, as is the package that brings it into Daysheaf:',
    textOfPackage: '@expo/vector-icons',
  },
  {
    name: 'Public holidays',
    licence: 'Data, CC BY-SA 4.0',
    notice:
      'Holidays come from date-holidays by commenthol and contributors (https://github.com/commenthol/date-holidays), which draws on Wikipedia. Daysheaf shows only the nationwide public holidays. The data is under the Creative Commons Attribution-ShareAlike 4.0 licence (https://creativecommons.org/licenses/by-sa/4.0/).',
  },
  {
    name: 'Time zones',
    licence: 'Data, public domain, CC BY 4.0 and Unicode licence',
    notice:
      'Zone rules come from the IANA Time Zone Database (https://www.iana.org/time-zones), which is in the public domain. City names come from GeoNames (https://www.geonames.org), under the Creative Commons Attribution 4.0 licence (https://creativecommons.org/licenses/by/4.0/). Windows zone names come from the Unicode CLDR, copyright Unicode, Inc. (https://www.unicode.org/license.txt).',
  },
];
