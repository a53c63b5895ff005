import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { idOf } from '../../utils/cards';

/** ReorderableList without the dragging, for while that loads or when it cannot. */
export default function PlainList({ items, renderRow }) {
  return <FlashList data={items} keyExtractor={idOf} renderItem={({ item }) => renderRow(item)} />;
}

PlainList.propTypes = { items: PropTypes.array.isRequired, renderRow: PropTypes.func.isRequired };
