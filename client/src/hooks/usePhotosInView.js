import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The screen's own header and tab bar, and the least that a card is high.
const TAKEN_HEIGHT = 180;
const CARD_HEIGHT = 220;

/** A list draws cards below the fold. Until it is scrolled, `photosWanted` is only as many as show under its header. */
export default function usePhotosInView(hasHeader) {
  const { height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isScrolled, setScrolled] = useState(false);
  const room = height - TAKEN_HEIGHT - (hasHeader ? headerHeight : 0);
  return {
    photosWanted: isScrolled ? Infinity : Math.ceil(room / CARD_HEIGHT),
    onScroll: ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(true),
    onHeaderLayout: ({ nativeEvent }) =>
      nativeEvent.layout.height > 0 && setHeaderHeight(nativeEvent.layout.height),
  };
}
