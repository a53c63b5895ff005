import PropTypes from 'prop-types';
import { thumbHashToAverageRGBA } from 'thumbhash';
import useRetriedUrl from '../../hooks/useRetriedUrl';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };

function averageColour(thumbhash) {
  const { r, g, b } = thumbHashToAverageRGBA(
    Uint8Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0)),
  );
  return `rgb(${[r, g, b].map((share) => Math.round(share * 255))})`;
}

/** The placeholder is the photo's average colour, as drawing a blur in JavaScript stalls scrolling. */
export default function PhotoImage({ url, thumbhash }) {
  const { source, onError } = useRetriedUrl(url);
  return (
    <div style={{ ...FILL, background: thumbhash && averageColour(thumbhash) }}>
      {source && (
        <img
          alt=""
          src={source}
          onError={onError}
          decoding="async"
          loading="lazy"
          draggable={false}
          style={FILL}
        />
      )}
    </div>
  );
}

PhotoImage.propTypes = { url: PropTypes.string, thumbhash: PropTypes.string };
