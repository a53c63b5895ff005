import {
  BUDGET_LABELS,
  formatDateTimes,
  formatDistance,
  nextDate,
  toTimetable,
} from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { openCardMenu } from '../../stores/cardMenuStore';
import { cardShape, clockShape } from '../../utils/shapes';
import Control from '../ui/Control';
import DateBadge from './DateBadge';
import Photo from './Photo';
import SampleMark from './SampleMark';
import ThumbsCount from './ThumbsCount';

/** With a `dateWindow`, only a date inside it is shown. */
function RailCard({ card, clock, dateWindow, isPhotoDeferred, onOpen }) {
  const from = Math.max(clock.now, dateWindow?.from ?? 0);
  const next = nextDate(toTimetable(card), from);
  const date = next && next.start < (dateWindow?.to ?? Infinity) ? next : null;
  const note = date ? formatDateTimes(date, clock.now, clock) : BUDGET_LABELS[card.budget];
  return (
    <Control
      role="link"
      onPress={() => onOpen(card)}
      onLongPress={() => openCardMenu(card)}
      className="w-[156px] active:opacity-80"
    >
      <View className="overflow-hidden rounded-[14px]">
        <Photo
          photo={card.photo}
          size="thumbUrl"
          category={card.category}
          ratio={3 / 2}
          isDeferred={isPhotoDeferred}
        />
        {date && (
          <DateBadge
            instant={Math.max(date.start, from)}
            className="absolute left-1.5 top-1.5 rounded-lg bg-card"
          />
        )}
        {card.isSample && (
          <View className="absolute bottom-1.5 right-1.5">
            <SampleMark />
          </View>
        )}
      </View>
      <Text numberOfLines={1} className="mt-1.5 font-medium text-sm text-ink">
        {card.title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Text numberOfLines={1} className="flex-1 font-regular text-xs text-muted">
          {formatDistance(card.distanceM)} · {note}
        </Text>
        <ThumbsCount card={card} />
      </View>
    </Control>
  );
}

RailCard.propTypes = {
  card: cardShape.isRequired,
  clock: clockShape.isRequired,
  dateWindow: PropTypes.object,
  isPhotoDeferred: PropTypes.bool,
  onOpen: PropTypes.func.isRequired,
};

export default memo(RailCard);
