import PropTypes from 'prop-types';
import { Pressable, Text, View } from 'react-native';
import Header from '../ui/Header';
import Icon from '../ui/Icon';

export default function LocationHeader({ location, onPress }) {
  return (
    <Header>
      <Pressable
        role="button"
        aria-label={`Change location: ${location.name}`}
        onPress={onPress}
        className="active:opacity-70"
      >
        <Text className="font-regular text-[13px] text-white">
          {location.mode === 'gps' ? 'Things to do' : 'Things to do near'}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="location" size={20} tone="white" />
          <Text numberOfLines={1} className="shrink font-heavy text-[26px] text-white">
            {location.name}
          </Text>
          <Icon name="chevron-down" tone="white" />
        </View>
      </Pressable>
    </Header>
  );
}

LocationHeader.propTypes = {
  location: PropTypes.object.isRequired,
  onPress: PropTypes.func.isRequired,
};
