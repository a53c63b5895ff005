import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Button from '../components/ui/Button';
import CardList from '../components/cards/CardList';
import EmptyFeed from '../components/feed/EmptyFeed';
import FeedPills from '../components/feed/FeedPills';
import FeedRails from '../components/feed/FeedRails';
import LocationHeader from '../components/feed/LocationHeader';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pending from '../components/ui/Pending';
import RadiusPills from '../components/feed/RadiusPills';
import SectionTitle from '../components/ui/SectionTitle';
import Sheet from '../components/ui/Sheet';
import useClock from '../hooks/useClock';
import { useFeed } from '../hooks/useDiscovery';
import useLocate from '../hooks/useLocate';
import useOnOpening from '../hooks/useOnOpening';
import useOpenDetail from '../hooks/useOpenDetail';
import { useLibrary } from '../stores/libraryStore';
import { usePlaceStore } from '../stores/placeStore';
import { useSearchStore } from '../stores/searchStore';

export default function FeedScreen({ navigation }) {
  const { location, radiusKm, setRadius } = usePlaceStore();
  const { lat, lng } = location;
  const hiddenCategories = useLibrary((library) => library.hiddenCategories);
  const [choice, setChoice] = useState({});
  const shownChoice = hiddenCategories.includes(choice.category) ? {} : choice;
  const { category = null, tag } = shownChoice;
  const [isChoosingRadius, setChoosingRadius] = useState(false);
  const query = useMemo(
    () => ({ lat, lng, radiusKm, category: category && [category], tag: tag ? [tag] : undefined }),
    [lat, lng, radiusKm, category, tag],
  );
  const clock = useClock();
  const feed = useFeed(query, clock.now);
  const handleOpen = useOpenDetail();
  const { locate } = useLocate();

  // GPS is read only on opening and on a pull, so the list never moves under a finger.
  const followGps = useCallback(() => {
    if (usePlaceStore.getState().location.mode !== 'gps') return;
    locate(
      { ask: false },
      {
        onSuccess: (reason) =>
          reason === 'abroad' && navigation.navigate('LocationPicker', { reason }),
      },
    );
  }, [locate, navigation]);
  useOnOpening(followGps);

  const handleRefresh = () => {
    followGps();
    return feed.refresh();
  };
  const handleChooseTown = () => navigation.navigate('LocationPicker');
  const handleChooseRadius = (step) => {
    setRadius(step);
    setChoosingRadius(false);
  };
  const handleSeeAll = useCallback(
    (filters) => {
      useSearchStore.getState().startWith({ ...filters, category: query.category, tag: query.tag });
      navigation.navigate('Search');
    },
    [navigation, query],
  );

  const listKey = `${lat} ${lng} ${category} ${tag}`;
  const header = feed.firstPage && (
    <View>
      <FeedRails
        key={listKey}
        rails={feed.firstPage.rails}
        clock={clock}
        onOpen={handleOpen}
        onSeeAll={handleSeeAll}
      />
      <SectionTitle title="Nearest first">
        <Button
          variant="plain"
          endIcon="chevron-down"
          label={radiusKm ? `Within ${radiusKm} km` : 'Anywhere'}
          onPress={() => setChoosingRadius(true)}
        />
      </SectionTitle>
    </View>
  );
  // That the phone holds nothing for a place does not mean that there is nothing.
  const empty =
    feed.firstPage && !feed.isFromPhone ? (
      <EmptyFeed
        nearestM={feed.firstPage.nearestM}
        onWiden={setRadius}
        onChooseTown={handleChooseTown}
      />
    ) : (
      <Pending hasFailed={feed.hasFailed || feed.isFromPhone} onRetry={feed.refresh} />
    );

  return (
    <View className="flex-1 bg-page">
      <LocationHeader location={location} onPress={handleChooseTown} />
      {feed.isOffline && <OfflineBanner fetchedAt={feed.fetchedAt} />}
      <FeedPills choice={shownChoice} hiddenCategories={hiddenCategories} onChange={setChoice} />
      <CardList
        resetKey={listKey}
        cards={feed.items}
        clock={clock}
        header={header}
        empty={empty}
        nextPage={feed.nextPage}
        onRefresh={handleRefresh}
        onOpen={handleOpen}
      />
      <Sheet title="Distance" isOpen={isChoosingRadius} onClose={() => setChoosingRadius(false)}>
        <View className="flex-row flex-wrap gap-x-2 px-4">
          <RadiusPills radiusKm={radiusKm} onChoose={handleChooseRadius} />
        </View>
      </Sheet>
    </View>
  );
}

FeedScreen.propTypes = { navigation: PropTypes.object.isRequired };
