import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Control from '../ui/Control';
import Photo from './Photo';

/** A compact line for an experience, with any controls after it. Without `onPress` it is greyed. */
export default function ItemRow({ title, note, photo, category, onPress, children }) {
  const Box = onPress ? Control : View;
  return (
    <View
      testID="row"
      className={`flex-row items-center border-b border-line bg-page pl-4 ${children ? 'pr-1' : 'pr-4'}`}
    >
      <Box
        role={onPress && 'link'}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
      >
        <View className={`w-[84px] overflow-hidden rounded-[10px] ${onPress ? '' : 'opacity-30'}`}>
          <Photo photo={photo} size="thumbUrl" category={category} ratio={3 / 2} iconSize={24} />
        </View>
        <View className="flex-1">
          <Text
            numberOfLines={2}
            className={`font-medium text-sm ${onPress ? 'text-ink' : 'text-muted'}`}
          >
            {title}
          </Text>
          <Text className="font-regular text-[13px] text-muted">{note}</Text>
        </View>
      </Box>
      {children}
    </View>
  );
}

ItemRow.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  photo: PropTypes.object,
  category: PropTypes.string,
  onPress: PropTypes.func,
  children: PropTypes.node,
};
