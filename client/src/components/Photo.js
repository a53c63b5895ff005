import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import Icon from './Icon';
import { CATEGORY_LOOKS } from '../theme/categories';
import { mediaUrl } from '../utils/mediaUrl';

const FILL = { width: '100%', height: '100%' };

/** `size` names the photo's URL to use. With no photo, a panel in the category's colour. */
export default function Photo({ photo, size, category, ratio }) {
  const look = CATEGORY_LOOKS[category];
  const url = photo && mediaUrl(photo[size]);
  return (
    <View
      className="w-full items-center justify-center bg-brand"
      style={{ aspectRatio: ratio, ...(look && { backgroundColor: look.colour }) }}
    >
      {/* The key keeps a recycled card from showing its last photo while the new one loads. */}
      {url ? (
        <Image
          key={url}
          alt=""
          source={url}
          placeholder={{ thumbhash: photo.thumbhash }}
          placeholderContentFit="cover"
          style={FILL}
        />
      ) : (
        <Icon name={look?.icon ?? 'diamond'} size={44} tone="white" />
      )}
    </View>
  );
}

Photo.propTypes = {
  photo: PropTypes.object,
  size: PropTypes.string.isRequired,
  category: PropTypes.string,
  ratio: PropTypes.number.isRequired,
};
