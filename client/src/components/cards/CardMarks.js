import { CATEGORY_LABELS } from '@local-experiences/domain';
import { memo } from 'react';
import { Text, View } from 'react-native';
import Icon from '../ui/Icon';
import SampleMark from './SampleMark';
import { CATEGORY_LOOKS } from '../../theme/categories';
import { cardShape } from '../../utils/shapes';

function CardMarks({ card }) {
  const { colour, icon } = CATEGORY_LOOKS[card.category];
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="flex-row items-center gap-1 rounded-md px-2 py-1"
        style={{ backgroundColor: colour }}
      >
        <Icon name={icon} size={12} tone="white" />
        <Text className="font-medium text-xs text-white">{CATEGORY_LABELS[card.category]}</Text>
      </View>
      {card.isSample && <SampleMark />}
    </View>
  );
}

CardMarks.propTypes = { card: cardShape.isRequired };

export default memo(CardMarks);
