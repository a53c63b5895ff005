import { LinearGradient } from 'expo-linear-gradient';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text, View } from 'react-native';
import Icon from '../ui/Icon';

const SHADE = ['transparent', 'rgba(0,0,0,0.6)', 'rgba(0,0,0,0.85)'];
const ALONG_BOTTOM = { position: 'absolute', left: 0, right: 0, bottom: 0 };

function PhotoCaption({ title, note, noteIcon, isSmall }) {
  return (
    <LinearGradient colors={SHADE} style={ALONG_BOTTOM}>
      <View className="flex-row items-end justify-between gap-2 px-3 pb-2.5 pt-8">
        <Text
          numberOfLines={2}
          className={`flex-1 font-heavy leading-6 text-white ${isSmall ? 'text-base' : 'text-[19px]'}`}
        >
          {title}
        </Text>
        <View className="flex-row items-center gap-1">
          {noteIcon && <Icon name={noteIcon} size={12} tone="white" />}
          <Text className="font-medium text-[13px] leading-6 text-white">{note}</Text>
        </View>
      </View>
    </LinearGradient>
  );
}

PhotoCaption.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  noteIcon: PropTypes.string,
  isSmall: PropTypes.bool,
};

export default memo(PhotoCaption);
