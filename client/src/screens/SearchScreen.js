import { DEFAULT_RADIUS_KM, dayOf, isoDay, townNamed } from '@local-experiences/domain';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Button from '../components/Button';
import CardList from '../components/CardList';
import CategoryTiles from '../components/CategoryTiles';
import EmptyState from '../components/EmptyState';
import FilterChips from '../components/FilterChips';
import FilterSheet from '../components/FilterSheet';
import Header from '../components/Header';
import OfflineBanner from '../components/OfflineBanner';
import Pending from '../components/Pending';
import Pill from '../components/Pill';
import PillGroup from '../components/PillGroup';
import SearchCard from '../components/SearchCard';
import SectionTitle from '../components/SectionTitle';
import useClock from '../hooks/useClock';
import { useSearch, useTiles } from '../hooks/useDiscovery';
import { usePlaceStore } from '../stores/placeStore';
import useOpenDetail from '../hooks/useOpenDetail';
import { useSearchStore } from '../stores/searchStore';
import { activeOptions, describeSuggestion } from '../utils/filters';

export default function SearchScreen() {
  const { location, chooseTown } = usePlaceStore();
  const { name, lat, lng } = location;
  const { text, filters, setText, setFilters, startWith, recentSearches, remember } =
    useSearchStore();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [similarShownFor, setSimilarShownFor] = useState(null);
  const q = text.trim();
  const isIdle = q === '' && activeOptions(filters).length === 0;
  const query = useMemo(
    () => ({ lat, lng, q, ...filters, dateCounts: isSheetOpen || null }),
    [lat, lng, q, filters, isSheetOpen],
  );
  const clock = useClock();
  const search = useSearch(query, clock.now, !isIdle || isSheetOpen);
  const tiles = useTiles({ lat, lng, radiusKm: DEFAULT_RADIUS_KM });
  const openDetail = useOpenDetail();
  const handleOpen = useCallback(
    (card) => {
      remember();
      openDetail(card);
    },
    [remember, openDetail],
  );
  const town = townNamed(q);
  const handleGoToTown = () => {
    chooseTown(town);
    setText('');
  };

  const { total, similar = [], suggestion } = search.firstPage ?? {};
  const isSimilarShown = similar.length > 0 && (total === 0 || similarShownFor === q);
  const wayOut = (
    <>
      {suggestion && (
        <Button
          label={describeSuggestion(suggestion)}
          onPress={() => setFilters({ ...filters, ...suggestion.change })}
        />
      )}
      <Button
        variant="plain"
        label="Clear filters"
        onPress={() => (activeOptions(filters).length > 0 ? setFilters({}) : startWith({}))}
      />
    </>
  );
  const header =
    total > 0 || isSimilarShown ? (
      <SectionTitle title={isSimilarShown ? 'Similar' : `${total} found`}>
        {total === 0 && wayOut}
        {total > 0 && similar.length > 0 && (
          <Button
            variant="plain"
            label={isSimilarShown ? 'Show name matches' : 'Show similar'}
            onPress={() => setSimilarShownFor(isSimilarShown ? null : q)}
          />
        )}
      </SectionTitle>
    ) : null;
  const empty = search.firstPage ? (
    <EmptyState icon="search-outline" title="No matches">
      {wayOut}
    </EmptyState>
  ) : (
    <Pending hasFailed={search.hasFailed} onRetry={search.refresh} />
  );

  return (
    <View className="flex-1 bg-page">
      <Header>
        <Text role="heading" className="font-heavy text-[26px] text-white">
          Search
        </Text>
        <SearchCard label="Search by name" value={text} onChange={setText} onSubmit={remember} />
      </Header>
      {search.isOffline && <OfflineBanner />}
      <FilterChips filters={filters} onChange={setFilters} onOpenSheet={() => setSheetOpen(true)} />
      {town && town.name !== name && (
        <Button
          className="mx-4 mt-2"
          variant="outlined"
          icon="location"
          label={`Go to ${town.name}, ${town.province}`}
          onPress={handleGoToTown}
        />
      )}
      {isIdle ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          {recentSearches.length > 0 && (
            <PillGroup title="Recent searches">
              {recentSearches.map((recent) => (
                <Pill key={recent} label={recent} onPress={() => setText(recent)} />
              ))}
            </PillGroup>
          )}
          <SectionTitle title={`Browse around ${name.replace(/^Near /, '')}`} />
          <CategoryTiles
            tiles={tiles ?? []}
            onChoose={(chosen) => startWith({ ...chosen, radiusKm: DEFAULT_RADIUS_KM })}
          />
        </ScrollView>
      ) : (
        <CardList
          key={search.items[0]?.id}
          cards={isSimilarShown ? similar : search.items}
          clock={clock}
          header={header}
          empty={empty}
          onEndReached={search.loadMore}
          onOpen={handleOpen}
        />
      )}
      <FilterSheet
        today={isoDay(dayOf(clock.now))}
        isOpen={isSheetOpen}
        filters={filters}
        results={search.firstPage}
        onChange={setFilters}
        onClose={() => setSheetOpen(false)}
      />
    </View>
  );
}
