import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Icon from './Icon';

export default function Banner({ icon = 'information-circle-outline', text }) {
  return (
    <View
      role="alert"
      className="mx-4 mt-3 flex-row items-center gap-2 rounded-[10px] border border-line bg-wash px-3 py-2"
    >
      <Icon name={icon} size={16} />
      <Text className="shrink font-medium text-[13px] text-accent">{text}</Text>
    </View>
  );
}

Banner.propTypes = { icon: PropTypes.string, text: PropTypes.string.isRequired };
