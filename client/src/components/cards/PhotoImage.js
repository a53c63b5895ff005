import { Image } from 'expo-image';
import PropTypes from 'prop-types';

const FILL = { width: '100%', height: '100%' };

/** Without a `url`, only the placeholder. */
export default function PhotoImage({ url, thumbhash }) {
  return (
    <Image
      accessibilityLabel=""
      source={url}
      placeholder={thumbhash && { thumbhash }}
      placeholderContentFit="cover"
      style={FILL}
    />
  );
}

PhotoImage.propTypes = { url: PropTypes.string, thumbhash: PropTypes.string };
