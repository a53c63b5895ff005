import { DEFAULT_RADIUS_KM, OCCASION_TAGS, TAG_LABELS, townNamed } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Button from '../components/ui/Button';
import CardList from '../components/cards/CardList';
import CategoryTiles from '../components/search/CategoryTiles';
import EmptyState from '../components/ui/EmptyState';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pending from '../components/ui/Pending';
import Pill from '../components/ui/Pill';
import PillGroup from '../components/ui/PillGroup';
import SearchCard from '../components/ui/SearchCard';
import SearchFilters from '../components/search/SearchFilters';
import SectionTitle from '../components/ui/SectionTitle';
import TitleBar from '../components/ui/TitleBar';
import useClock from '../hooks/useClock';
import { useSearch, useTiles } from '../hooks/useDiscovery';
import useOpenDetail from '../hooks/useOpenDetail';
import useSearchQuery from '../hooks/useSearchQuery';
import useSettled from '../hooks/useSettled';
import { usePlaceStore } from '../stores/placeStore';
import { useSearchStore } from '../stores/searchStore';
import { activeOptions, describeSuggestion } from '../utils/filters';

const TYPING_PAUSE_MS = 400;

export default function SearchScreen({ navigation }) {
  const { location, chooseTown } = usePlaceStore();
  const { name, lat, lng } = location;
  const { text, filters, setText, setFilters, startWith, recentSearches, remember } =
    useSearchStore();
  const [similarShownFor, setSimilarShownFor] = useState(null);
  const query = useSearchQuery();
  const { q } = query;
  const isIdle = q === '' && activeOptions(filters).length === 0;
  const isTyping = useSettled(q, TYPING_PAUSE_MS) !== q;
  const clock = useClock();
  const search = useSearch(query, clock.now, !isIdle);
  const tiles = useTiles(
    useMemo(() => ({ lat, lng, radiusKm: DEFAULT_RADIUS_KM }), [lat, lng]),
    clock.now,
  );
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
    <EmptyState
      icon="search-outline"
      title={search.isFromPhone ? 'No matches on this phone' : 'No matches'}
    >
      {wayOut}
    </EmptyState>
  ) : (
    <Pending hasFailed={search.hasFailed} onRetry={search.refresh} />
  );

  return (
    <View className="flex-1 bg-page">
      <TitleBar title="Search">
        <SearchCard label="Search by name" value={text} onChange={setText} onSubmit={remember} />
      </TitleBar>
      {(search.isOffline || search.isSlow) && <OfflineBanner isOnlySlow={search.isSlow} />}
      <SearchFilters clock={clock}>
        <Pill
          icon="map-outline"
          label="Map"
          name="Show on map"
          onPress={() => navigation.navigate('Map')}
        />
      </SearchFilters>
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
          <PillGroup title="Ideas">
            {OCCASION_TAGS.map((tag) => (
              <Pill
                key={tag}
                label={TAG_LABELS[tag]}
                name={`Ideas: ${TAG_LABELS[tag]}`}
                onPress={() => startWith({ tag: [tag] })}
              />
            ))}
          </PillGroup>
          <SectionTitle title={`Browse around ${name.replace(/^Near /, '')}`} />
          <CategoryTiles
            tiles={tiles ?? []}
            onChoose={(chosen) => startWith({ ...chosen, radiusKm: DEFAULT_RADIUS_KM })}
          />
        </ScrollView>
      ) : (
        <CardList
          testID={search.isOutdated ? undefined : `results for ${q}`}
          resetKey={JSON.stringify([query, isSimilarShown])}
          cards={isSimilarShown ? similar : search.items}
          arePassing={isTyping || search.isOutdated}
          clock={clock}
          header={header}
          empty={empty}
          nextPage={isSimilarShown ? null : search.nextPage}
          onOpen={handleOpen}
        />
      )}
    </View>
  );
}

SearchScreen.propTypes = { navigation: PropTypes.object.isRequired };
