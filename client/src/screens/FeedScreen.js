import { CATEGORIES, CATEGORY_LABELS, RAILS, weekendWindow } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import Button from '../components/Button';
import CardList from '../components/CardList';
import EmptyFeed from '../components/EmptyFeed';
import Header from '../components/Header';
import Icon from '../components/Icon';
import OfflineBanner from '../components/OfflineBanner';
import Pending from '../components/Pending';
import Pill from '../components/Pill';
import PillRow from '../components/PillRow';
import RadiusPills from '../components/RadiusPills';
import Rail from '../components/Rail';
import SectionTitle from '../components/SectionTitle';
import Sheet from '../components/Sheet';
import useClock from '../hooks/useClock';
import useLocate from '../hooks/useLocate';
import { useFeed } from '../hooks/useDiscovery';
import { usePlaceStore } from '../stores/placeStore';
import { CATEGORY_LOOKS } from '../theme/categories';
import useOpenDetail from '../hooks/useOpenDetail';
import { useSearchStore } from '../stores/searchStore';

export default function FeedScreen({ navigation }) {
  const { location, radiusKm, setRadius } = usePlaceStore();
  const { lat, lng } = location;
  const [category, setCategory] = useState(null);
  const [isChoosingRadius, setChoosingRadius] = useState(false);
  const query = useMemo(
    () => ({ lat, lng, radiusKm, category: category && [category] }),
    [lat, lng, radiusKm, category],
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
  useEffect(followGps, [followGps]);

  const handleRefresh = () => {
    followGps();
    feed.refresh();
  };
  const handleChooseTown = () => navigation.navigate('LocationPicker');
  const handleChooseRadius = (step) => {
    setRadius(step);
    setChoosingRadius(false);
  };
  const handleSeeAll = (filters) => {
    useSearchStore.getState().startWith({ ...filters, category: query.category });
    navigation.navigate('Search');
  };

  const header = feed.firstPage && (
    <View>
      {Object.entries(RAILS).map(([name, { title, filters }]) => (
        <Rail
          key={name}
          title={title}
          cards={feed.firstPage.rails[name]}
          clock={clock}
          dateWindow={filters.date && weekendWindow(clock.now)}
          onOpen={handleOpen}
          onSeeAll={() => handleSeeAll(filters)}
        />
      ))}
      <SectionTitle title="Nearest first">
        <Button
          variant="plain"
          icon="chevron-down"
          label={radiusKm ? `Within ${radiusKm} km` : 'Anywhere'}
          onPress={() => setChoosingRadius(true)}
        />
      </SectionTitle>
    </View>
  );
  const empty = feed.firstPage ? (
    <EmptyFeed
      nearestM={feed.firstPage.nearestM}
      onWiden={setRadius}
      onChooseTown={handleChooseTown}
    />
  ) : (
    <Pending hasFailed={feed.hasFailed} onRetry={feed.refresh} />
  );

  return (
    <View className="flex-1 bg-page">
      <Header>
        <Pressable
          role="button"
          aria-label={`Change location: ${location.name}`}
          onPress={handleChooseTown}
          className="active:opacity-70"
        >
          <Text className="font-regular text-[13px] text-white">
            {location.mode === 'gps' ? 'Things to do' : 'Things to do near'}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name="location" size={20} tone="white" />
            <Text numberOfLines={1} className="shrink font-heavy text-[26px] text-white">
              {location.name}
            </Text>
            <Icon name="chevron-down" tone="white" />
          </View>
        </Pressable>
      </Header>
      {feed.isOffline && <OfflineBanner />}
      <PillRow>
        {[null, ...CATEGORIES].map((value) => (
          <Pill
            key={value}
            label={CATEGORY_LABELS[value] ?? 'All'}
            icon={CATEGORY_LOOKS[value]?.icon}
            isChosen={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </PillRow>
      <CardList
        key={`${lat} ${lng} ${category}`}
        cards={feed.items}
        clock={clock}
        header={header}
        empty={empty}
        isRefreshing={feed.isRefreshing}
        onRefresh={handleRefresh}
        onEndReached={feed.loadMore}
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
