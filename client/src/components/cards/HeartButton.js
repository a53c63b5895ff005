import PropTypes from 'prop-types';
import { memo } from 'react';
import useMark from '../../hooks/useMark';
import { cardShape } from '../../utils/shapes';
import IconButton from '../ui/IconButton';

/** Reads its own heart, so that a tap redraws nothing else. */
function HeartButton({ card, className = '' }) {
  const { isOn: isSaved, toggle } = useMark('saves', card);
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

export default memo(HeartButton);
