import { Image } from 'react-native';
import brandMarkImage from './brandMark.png';

/** The app icon as a decorative image. */
const BrandMark = ({ size }) => (
  <Image aria-hidden source={brandMarkImage} style={{ width: size, height: size }} />
);

export default BrandMark;
