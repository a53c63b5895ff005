import PropTypes from 'prop-types';
import { isGone, summaryOf } from '../../utils/cards';
import { cardShape, clockShape } from '../../utils/shapes';
import ItemRow from './ItemRow';

/** A card as a row, greyed once it is archived or over. */
export default function CardRow({ card, clock, onOpen, children }) {
  const hasGone = isGone(card, clock.now);
  return (
    <ItemRow
      title={card.title}
      note={hasGone ? 'No longer available' : summaryOf(card)}
      photo={card.photo}
      category={card.category}
      onPress={hasGone ? undefined : () => onOpen(card)}
    >
      {children}
    </ItemRow>
  );
}

CardRow.propTypes = {
  card: cardShape.isRequired,
  clock: clockShape.isRequired,
  onOpen: PropTypes.func.isRequired,
  children: PropTypes.node,
};
