import { vars } from 'nativewind';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import usePalette from './usePalette';

/** Gives the colour classes their values. A modal needs its own, as it is outside the root on the web. */
export default function ThemeColours({ className, children }) {
  const values = Object.entries(usePalette()).map(([name, colour]) => [`--${name}`, colour]);
  return (
    <View className={className} style={vars(Object.fromEntries(values))}>
      {children}
    </View>
  );
}

ThemeColours.propTypes = { className: PropTypes.string, children: PropTypes.node };
