import PropTypes from 'prop-types';
import { View } from 'react-native';

/** In CSS, as reanimated would add a third to the first visit's download. */
export default function SlideUp({ style, children }) {
  return (
    <View className="motion-safe:animate-slide-up" style={style}>
      {children}
    </View>
  );
}

SlideUp.propTypes = { style: PropTypes.object, children: PropTypes.node };
