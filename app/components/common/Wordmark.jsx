import Text from './Text';
import { fonts } from '../../theme';

export default function Wordmark({ size = 30, color = 'primary' }) {
  // The script's last stroke overhangs its box, and phones clip it without the padding.
  const style = {
    fontFamily: fonts.script,
    fontSize: size,
    lineHeight: size * 1.45,
    paddingRight: size / 5,
  };
  return (
    <Text allowFontScaling={false} color={color} style={style}>
      Travel Buddy
    </Text>
  );
}
