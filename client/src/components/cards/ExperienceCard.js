import { BUDGET_LABELS, formatDistance } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { openCardMenu } from '../../stores/cardMenuStore';
import { cardShape, clockShape } from '../../utils/shapes';
import CardMarks from './CardMarks';
import Control from '../ui/Control';
import HeartButton from './HeartButton';
import Photo from './Photo';
import PhotoCaption from './PhotoCaption';
import StatusRow from './StatusRow';
import ThumbsCount from './ThumbsCount';

export default function ExperienceCard({ card, clock, isPhotoDeferred, onOpen }) {
  return (
    <View
      testID="card"
      className="mx-4 mb-3 overflow-hidden rounded-2xl border border-line bg-card"
    >
      <Control
        role="link"
        onPress={() => onOpen(card)}
        onLongPress={() => openCardMenu(card)}
        className="active:opacity-80"
      >
        <View>
          <Photo
            photo={card.photo}
            size="cardUrl"
            category={card.category}
            ratio={16 / 9}
            isDeferred={isPhotoDeferred}
          />
          <PhotoCaption
            title={card.title}
            note={formatDistance(card.distanceM)}
            noteIcon="navigate"
          />
          <View className="absolute left-2.5 top-2.5">
            <CardMarks card={card} />
          </View>
        </View>
        <View className="p-3">
          <StatusRow card={card} clock={clock} price={BUDGET_LABELS[card.budget]}>
            <ThumbsCount card={card} />
          </StatusRow>
        </View>
      </Control>
      <HeartButton card={card} className="absolute right-2.5 top-2.5" />
    </View>
  );
}

ExperienceCard.propTypes = {
  card: cardShape.isRequired,
  clock: clockShape.isRequired,
  isPhotoDeferred: PropTypes.bool,
  onOpen: PropTypes.func.isRequired,
};
