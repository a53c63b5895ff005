import { statusLine } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { cardShape, clockShape } from '../../utils/shapes';

export default function StatusRow({ card, clock, withoutHours = card.town, price, children }) {
  const status = statusLine(card, clock.now, clock);
  return (
    <View className="flex-row items-center gap-3">
      <Text
        className={`flex-1 text-[13px] ${status?.isOpen ? 'font-medium text-open' : 'font-regular text-muted'}`}
      >
        {status?.text ?? withoutHours}
      </Text>
      <Text className="font-medium text-[13px] text-ink">{price}</Text>
      {children}
    </View>
  );
}

StatusRow.propTypes = {
  card: cardShape.isRequired,
  clock: clockShape.isRequired,
  withoutHours: PropTypes.string,
  children: PropTypes.node,
  price: PropTypes.string.isRequired,
};
