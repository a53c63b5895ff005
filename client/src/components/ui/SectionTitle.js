import PropTypes from 'prop-types';
import { Text, View } from 'react-native';

export default function SectionTitle({ title, children }) {
  return (
    <View className="mt-1 min-h-11 flex-row flex-wrap content-center items-center justify-between px-4">
      <Text role="heading" className="font-heavy text-lg text-ink">
        {title}
      </Text>
      {children}
    </View>
  );
}

SectionTitle.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };
