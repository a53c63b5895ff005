import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useCallback } from 'react';
import ExperienceCard from './ExperienceCard';
import { clockShape } from '../utils/shapes';

const idOf = (card) => card.id;
const FROM_THE_TOP = { disabled: true };

export default function CardList({
  cards,
  clock,
  header,
  empty,
  isRefreshing,
  onRefresh,
  onEndReached,
  onOpen,
}) {
  const renderCard = useCallback(
    ({ item }) => <ExperienceCard card={item} clock={clock} onOpen={onOpen} />,
    [clock, onOpen],
  );
  return (
    <FlashList
      data={cards}
      keyExtractor={idOf}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}

CardList.propTypes = {
  cards: PropTypes.array.isRequired,
  clock: clockShape.isRequired,
  header: PropTypes.node,
  empty: PropTypes.node,
  isRefreshing: PropTypes.bool,
  onRefresh: PropTypes.func,
  onEndReached: PropTypes.func,
  onOpen: PropTypes.func.isRequired,
};
