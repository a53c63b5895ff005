import PropTypes from 'prop-types';
import { Text } from 'react-native';
import usePalette from '../../theme/usePalette';
import glyphs from '../../../assets/fonts/glyphs.json';

/** An Ionicon; scripts/subsetFonts.js lists the ones that are bundled. */
export default function Icon({ name, size = 18, tone = 'accent' }) {
  const style = { fontFamily: 'Ionicons', fontSize: size, color: usePalette()[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  tone: PropTypes.string,
};
