import { hasEnded } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import useScrollSteps from '../../hooks/useScrollSteps';
import { COLUMN_WIDTH } from '../../theme/layout';
import { clockShape } from '../../utils/shapes';
import Button from '../ui/Button';
import RailCard from './RailCard';
import SectionTitle from '../ui/SectionTitle';

const CARD_AND_GAP_WIDTH = 166;

/** Cards out of view are drawn once the rail is scrolled or focused, and a photo is fetched as it comes near. */
export default function Rail({ title, cards, clock, dateWindow, onOpen, onSeeAll }) {
  const { furthest, scrollProps } = useScrollSteps(CARD_AND_GAP_WIDTH);
  const [wasFocused, setFocused] = useState(false);
  const inView = Math.ceil(
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) / CARD_AND_GAP_WIDTH,
  );
  const current = cards.filter((card) => !hasEnded(card, clock.now));
  if (current.length === 0) return null;
  return (
    <View role="region" aria-label={title} onFocus={() => setFocused(true)}>
      <SectionTitle title={title}>
        {onSeeAll && <Button variant="plain" label="See all" onPress={onSeeAll} />}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        {...scrollProps}
        contentContainerClassName="gap-2.5 px-4"
        // At its full width from the start, so that the first fling does not stop short.
        contentContainerStyle={{ minWidth: current.length * CARD_AND_GAP_WIDTH }}
      >
        {current.slice(0, furthest > 0 || wasFocused ? undefined : inView).map((card, index) => (
          <RailCard
            key={card.id}
            card={card}
            clock={clock}
            dateWindow={dateWindow}
            isPhotoDeferred={index >= furthest + inView}
            onOpen={onOpen}
          />
        ))}
      </ScrollView>
    </View>
  );
}

Rail.propTypes = {
  title: PropTypes.string.isRequired,
  cards: PropTypes.array.isRequired,
  clock: clockShape.isRequired,
  dateWindow: PropTypes.object,
  onOpen: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func,
};
