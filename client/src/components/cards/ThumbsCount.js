import { Text, View } from 'react-native';
import useThumbsCount from '../../hooks/useThumbsCount';
import { cardShape } from '../../utils/shapes';
import Icon from '../ui/Icon';

export default function ThumbsCount({ card }) {
  const count = useThumbsCount(card);
  return (
    <View role="img" aria-label={`${count} thumbs up`} className="flex-row items-center gap-1">
      <Icon name="thumbs-up-outline" size={13} tone="muted" />
      <Text className="font-regular text-xs text-muted">{count}</Text>
    </View>
  );
}

ThumbsCount.propTypes = { card: cardShape.isRequired };
