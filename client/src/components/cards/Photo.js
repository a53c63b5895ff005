import PropTypes from 'prop-types';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { lookOf } from '../../theme/categories';
import { mediaUrl } from '../../utils/mediaUrl';
import Icon from '../ui/Icon';
import PhotoImage from './PhotoImage';

const ONE_SIZE_DOWN = { fullUrl: 'cardUrl', cardUrl: 'thumbUrl', thumbUrl: 'thumbUrl' };

/** `size` names the photo's URL to use, which is not fetched while `isDeferred`. With no photo, a panel in the category's colour. */
function Photo({ photo, size, category, ratio, iconSize = 44, isDeferred }) {
  const look = lookOf(category);
  const isSavingData = useSettingsStore((state) => state.isSavingData);
  const url = photo && mediaUrl(photo[isSavingData ? ONE_SIZE_DOWN[size] : size]);
  // Deferring never takes away a photo that already shows.
  const [fetchedUrl, setFetchedUrl] = useState(isDeferred ? null : url);
  if (!isDeferred && fetchedUrl !== url) setFetchedUrl(url);
  return (
    <View
      className="w-full items-center justify-center"
      style={{ aspectRatio: ratio, backgroundColor: look.colour }}
    >
      {/* The key keeps a recycled card from showing its last photo while the new one loads. */}
      {url ? (
        <PhotoImage
          key={url}
          url={url === fetchedUrl ? url : undefined}
          thumbhash={photo.thumbhash}
        />
      ) : (
        <Icon name={look.icon} size={iconSize} tone="white" />
      )}
    </View>
  );
}

Photo.propTypes = {
  photo: PropTypes.object,
  size: PropTypes.string.isRequired,
  category: PropTypes.string,
  isDeferred: PropTypes.bool,
  iconSize: PropTypes.number,
  ratio: PropTypes.number.isRequired,
};

export default memo(Photo);
