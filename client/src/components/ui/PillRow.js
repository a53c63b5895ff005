import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';

export default function PillRow({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

PillRow.propTypes = { children: PropTypes.node };
