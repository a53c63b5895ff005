import PropTypes from 'prop-types';
import IconButton from './IconButton';
import useHeart from '../hooks/useHeart';
import { cardShape } from '../utils/shapes';

/** Reads its own heart, so that a tap redraws nothing else. */
export default function HeartButton({ card, className = '' }) {
  const { isSaved, toggle } = useHeart(card.id);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={`${isSaved ? 'Unsave' : 'Save'} ${card.title}`}
      tone="brand"
      className={`bg-white ${className}`}
      onPress={toggle}
    />
  );
}

HeartButton.propTypes = { card: cardShape.isRequired, className: PropTypes.string };
