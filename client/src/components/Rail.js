import { hasEnded } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme/layout';
import { clockShape } from '../utils/shapes';
import Button from './Button';
import RailCard from './RailCard';
import SectionTitle from './SectionTitle';

const CARD_AND_GAP_WIDTH = 166;

/** Cards out of view are drawn, and their photos fetched, only once the rail is scrolled. */
export default function Rail({ title, cards, clock, dateWindow, onOpen, onSeeAll }) {
  const [isScrolled, setScrolled] = useState(false);
  const inView = Math.ceil(
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) / CARD_AND_GAP_WIDTH,
  );
  const current = cards.filter((card) => !hasEnded(card, clock.now));
  if (current.length === 0) return null;
  return (
    <View role="region" aria-label={title}>
      <SectionTitle title={title}>
        {onSeeAll && <Button variant="plain" label="See all" onPress={onSeeAll} />}
      </SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={() => setScrolled(true)}
        contentContainerClassName="gap-2.5 px-4"
      >
        {current.slice(0, isScrolled ? undefined : inView).map((card) => (
          <RailCard
            key={card.id}
            card={card}
            clock={clock}
            dateWindow={dateWindow}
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
