import { PALETTES } from '@daysheaf/config';
import Color from 'color';
import { getEventColours } from './getEventColours.js';

const CHANNELS = [0, 51, 102, 153, 204, 255];
const COLOURS = CHANNELS.flatMap((red) =>
  CHANNELS.flatMap((green) => CHANNELS.map((blue) => Color.rgb(red, green, blue).hex())),
);

test.each(Object.entries(PALETTES))(
  'in the %s scheme, filled and hollow events of any colour have a text contrast of 4.5:1',
  (_, palette) => {
    const hasLowContrast = (colour) => {
      const { fill, text } = getEventColours(colour, palette);
      return [fill, palette.background].some((hex) => Color(text).contrast(Color(hex)) < 4.5);
    };
    expect(COLOURS.filter(hasLowContrast)).toEqual([]);
  },
);
