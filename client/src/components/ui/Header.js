import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export default function Header({ children }) {
  return (
    <View className="bg-header px-4 pb-3" style={{ paddingTop: useSafeAreaInsets().top + 16 }}>
      {children}
    </View>
  );
}

Header.propTypes = { children: PropTypes.node };
