import { statusLine } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Icon from './Icon';
import { cardShape, clockShape } from '../utils/shapes';

export default function StatusRow({ card, clock, price }) {
  const status = statusLine(card, clock.now, clock);
  return (
    <View className="flex-row items-center gap-3">
      <Text
        className={`flex-1 text-[13px] ${status?.isOpen ? 'font-medium text-open' : 'font-regular text-muted'}`}
      >
        {status?.text ?? card.town}
      </Text>
      <Text className="font-medium text-[13px] text-ink">{price}</Text>
      <View
        role="img"
        aria-label={`${card.thumbsCount} thumbs up`}
        className="flex-row items-center gap-1"
      >
        <Icon name="thumbs-up-outline" size={14} tone="muted" />
        <Text className="font-regular text-[13px] text-muted">{card.thumbsCount}</Text>
      </View>
    </View>
  );
}

StatusRow.propTypes = {
  card: cardShape.isRequired,
  clock: clockShape.isRequired,
  price: PropTypes.string.isRequired,
};
