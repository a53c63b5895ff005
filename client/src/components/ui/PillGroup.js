import PropTypes from 'prop-types';
import { View } from 'react-native';
import SectionTitle from './SectionTitle';

export default function PillGroup({ title, children }) {
  return (
    <View>
      <SectionTitle title={title} />
      <View className="flex-row flex-wrap gap-x-2 px-4">{children}</View>
    </View>
  );
}

PillGroup.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };
