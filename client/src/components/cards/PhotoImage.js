import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import useRetriedUrl from '../../hooks/useRetriedUrl';

const FILL = { width: '100%', height: '100%' };

/** Without a `url`, only the placeholder. */
export default function PhotoImage({ url, thumbhash }) {
  const { source, onError } = useRetriedUrl(url);
  return (
    <Image
      accessibilityLabel=""
      source={source}
      onError={onError}
      placeholder={thumbhash && { thumbhash }}
      placeholderContentFit="cover"
      style={FILL}
    />
  );
}

PhotoImage.propTypes = { url: PropTypes.string, thumbhash: PropTypes.string };
