import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSettingsStore } from '../stores/settingsStore';
import { CATEGORY_LOOKS } from '../theme/categories';
import { mediaUrl } from '../utils/mediaUrl';
import Icon from './Icon';

const ONE_SIZE_DOWN = { fullUrl: 'cardUrl', cardUrl: 'thumbUrl', thumbUrl: 'thumbUrl' };
const FILL = { width: '100%', height: '100%' };

/** `size` names the photo's URL to use. With no photo, a panel in the category's colour. */
export default function Photo({ photo, size, category, ratio, iconSize = 44 }) {
  const look = CATEGORY_LOOKS[category];
  const isSavingData = useSettingsStore((state) => state.isSavingData);
  const url = photo && mediaUrl(photo[isSavingData ? ONE_SIZE_DOWN[size] : size]);
  return (
    <View
      className="w-full items-center justify-center bg-brand"
      style={{ aspectRatio: ratio, ...(look && { backgroundColor: look.colour }) }}
    >
      {/* The key keeps a recycled card from showing its last photo while the new one loads. */}
      {url ? (
        <Image
          key={url}
          accessibilityLabel=""
          source={url}
          placeholder={photo.thumbhash && { thumbhash: photo.thumbhash }}
          placeholderContentFit="cover"
          style={FILL}
        />
      ) : (
        <Icon name={look?.icon ?? 'diamond'} size={iconSize} tone="white" />
      )}
    </View>
  );
}

Photo.propTypes = {
  photo: PropTypes.object,
  size: PropTypes.string.isRequired,
  category: PropTypes.string,
  iconSize: PropTypes.number,
  ratio: PropTypes.number.isRequired,
};
