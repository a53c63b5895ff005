import PropTypes from 'prop-types';
import Animated, { SlideInDown } from 'react-native-reanimated';

const ENTERING = SlideInDown.duration(200);

export default function SlideUp({ style, children }) {
  return (
    <Animated.View entering={ENTERING} style={style}>
      {children}
    </Animated.View>
  );
}

SlideUp.propTypes = { style: PropTypes.object, children: PropTypes.node };
