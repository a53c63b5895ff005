import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { View } from 'react-native';
import useHides from '../../hooks/useHides';
import useKeptCards from '../../hooks/useKeptCards';
import { useLibrary } from '../../stores/libraryStore';
import { counted } from '../../utils/cards';
import { clockShape } from '../../utils/shapes';
import Banner from '../ui/Banner';
import CardList from '../cards/CardList';
import EmptyState from '../ui/EmptyState';
import OfflineBanner from '../ui/OfflineBanner';

export default function HeartList({ clock, onOpen }) {
  const saves = useLibrary((library) => library.saves);
  const { cards, isOffline, refresh } = useKeptCards(saves);
  const { isShown } = useHides();
  const shown = useMemo(() => cards.filter(isShown).reverse(), [cards, isShown]);
  const hiddenCount = cards.length - shown.length;
  const header = (
    <View className="pb-2">
      {isOffline && <OfflineBanner />}
      {hiddenCount > 0 && (
        <Banner
          icon="eye-off-outline"
          text={`${counted(hiddenCount, 'heart')} left out by your hides. Unhide in Profile.`}
        />
      )}
    </View>
  );
  return (
    <CardList
      cards={shown}
      clock={clock}
      header={header}
      empty={<EmptyState icon="heart-outline" title="Tap the heart to save" />}
      onRefresh={refresh}
      onOpen={onOpen}
    />
  );
}

HeartList.propTypes = { clock: clockShape.isRequired, onOpen: PropTypes.func.isRequired };
