import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import usePhotosInView from '../../hooks/usePhotosInView';
import { isGone } from '../../utils/cards';
import { clockShape } from '../../utils/shapes';
import ListEnd from '../ui/ListEnd';
import CardRow from './CardRow';
import ExperienceCard from './ExperienceCard';
import HeartButton from './HeartButton';

const FROM_THE_TOP = { disabled: true };
// A browser's keyboard and screen reader follow the order in which cards were made. So there none
// is recycled, and everywhere a card is keyed by its place in the list.
const RECYCLING = Platform.select({
  web: { maxItemsInRecyclePool: 0, getItemType: (card, place) => place },
});

/** A saved item that is over, or not fetched yet, shows as a row. `onRefresh` returns a promise.
 * A new `resetKey` goes back to the top. While the cards `arePassing`, no new photo is fetched. */
export default function CardList({
  testID,
  resetKey,
  cards,
  arePassing,
  clock,
  header,
  empty,
  nextPage,
  onRefresh,
  onOpen,
}) {
  const [isRefreshing, setRefreshing] = useState(false);
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  const { photosWanted, onScroll, onHeaderLayout } = usePhotosInView(Boolean(header));
  const handleRefresh = () => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  const renderCard = useCallback(
    ({ item: card, index }) =>
      card.isMissing || isGone(card, clock.now) ? (
        <View className="mb-3">
          <CardRow card={card} clock={clock} onOpen={onOpen}>
            <HeartButton card={card} className="mr-3" />
          </CardRow>
        </View>
      ) : (
        <ExperienceCard
          isPhotoDeferred={arePassing || index >= photosWanted}
          card={card}
          clock={clock}
          onOpen={onOpen}
        />
      ),
    [clock, arePassing, photosWanted, onOpen],
  );
  return (
    <FlashList
      ref={list}
      testID={testID}
      data={cards}
      renderItem={renderCard}
      ListHeaderComponent={header && <View onLayout={onHeaderLayout}>{header}</View>}
      onScroll={onScroll}
      ListEmptyComponent={empty}
      ListFooterComponent={<ListEnd nextPage={nextPage} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
      onEndReached={nextPage?.load}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      {...RECYCLING}
    />
  );
}

CardList.propTypes = {
  testID: PropTypes.string,
  resetKey: PropTypes.string,
  cards: PropTypes.array.isRequired,
  arePassing: PropTypes.bool,
  clock: clockShape.isRequired,
  header: PropTypes.node,
  empty: PropTypes.node,
  nextPage: PropTypes.object,
  onRefresh: PropTypes.func,
  onOpen: PropTypes.func.isRequired,
};
