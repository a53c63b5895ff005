import { CATEGORY_LABELS } from '@local-experiences/domain';
import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Banner from '../components/ui/Banner';
import LocationHeader from '../components/feed/LocationHeader';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pill from '../components/ui/Pill';
import SearchFilters from '../components/search/SearchFilters';
import Sheet from '../components/ui/Sheet';
import MapCanvas from '../components/map/MapCanvas';
import NothingInView from '../components/map/NothingInView';
import PinPreview from '../components/map/PinPreview';
import SpotList from '../components/map/SpotList';
import useClock from '../hooks/useClock';
import { useMarkers } from '../hooks/useDiscovery';
import useHides from '../hooks/useHides';
import useLocate from '../hooks/useLocate';
import useOpenDetail from '../hooks/useOpenDetail';
import useSearchQuery from '../hooks/useSearchQuery';
import useSettled from '../hooks/useSettled';
import { usePlaceStore } from '../stores/placeStore';
import { useSearchStore } from '../stores/searchStore';
import { ZOOMS, cameraFitting, viewportOf } from '../utils/mapCamera';

const SETTLE_MS = 120;

const cameraOver = ({ lat, lng }) => ({ lat, lng, zoom: ZOOMS.town });

export default function MapScreen({ navigation }) {
  const location = usePlaceStore((state) => state.location);
  const setText = useSearchStore((state) => state.setText);
  const [camera, setCamera] = useState(() => cameraOver(location));
  const [size, setSize] = useState(null);
  const [chosen, setChosen] = useState(null);
  const clock = useClock();
  const openDetail = useOpenDetail();
  const { locate } = useLocate();
  const { isShown } = useHides();

  // Choosing a town asks for the map to move. A new GPS fix does not.
  useEffect(
    () =>
      usePlaceStore.subscribe(({ location: now }, { location: before }) => {
        if (now !== before && [now.mode, before.mode].includes('manual'))
          setCamera(cameraOver(now));
      }),
    [],
  );

  const query = useSearchQuery();
  const settled = useSettled(camera, SETTLE_MS);
  const mapQuery = useMemo(
    () => ({ ...query, zoom: Math.floor(settled.zoom), bbox: size && viewportOf(settled, size) }),
    [query, settled, size],
  );
  const { reply, isOffline, isOutdated, hasFailed } = useMarkers(
    mapQuery,
    clock.now,
    useIsFocused() && size !== null,
  );
  const markers = reply ? [...reply.pins.filter(isShown), ...reply.clusters] : [];

  function handlePressMarker(marker) {
    const closer = marker.count && cameraFitting(marker.bbox, size);
    const [west, south, east, north] = marker.bbox ?? [];
    const isOneSpot = (west === east && south === north) || camera.zoom > ZOOMS.most - 0.5;
    if (isOneSpot) setChosen(marker);
    else
      setCamera({ ...closer, zoom: Math.min(ZOOMS.most, Math.max(closer.zoom, camera.zoom + 1)) });
  }
  function handleRecentre() {
    const recentre = () => setCamera(cameraOver(usePlaceStore.getState().location));
    recentre();
    if (location.mode === 'gps')
      locate(
        { ask: false },
        { onSuccess: () => usePlaceStore.getState().location !== location && recentre() },
      );
  }
  const handleShowList = () => navigation.navigate('Search');
  function handleOpen(card) {
    setChosen(null);
    openDetail(card);
  }

  return (
    <View className="flex-1 bg-page">
      <LocationHeader location={location} onPress={() => navigation.navigate('LocationPicker')} />
      {isOffline && <OfflineBanner />}
      {hasFailed && <Banner text="The pins could not be loaded. Move the map to try again." />}
      <View className="pb-1">
        <SearchFilters clock={clock}>
          <Pill icon="list" label="List" name="Show as list" onPress={handleShowList} />
          {query.q !== '' && (
            <Pill isChosen icon="close" label={`“${query.q}”`} onPress={() => setText('')} />
          )}
        </SearchFilters>
      </View>
      <MapCanvas
        camera={camera}
        markers={markers}
        location={location}
        onMove={setCamera}
        onResize={setSize}
        onPressMarker={handlePressMarker}
        onRecentre={handleRecentre}
      >
        {reply && !isOutdated && markers.length === 0 && (
          <NothingInView
            query={query}
            clock={clock}
            onShowPlace={(place) => setCamera(cameraOver(place))}
            onShowList={handleShowList}
          />
        )}
      </MapCanvas>
      {chosen && (
        <Sheet
          isOpen
          title={chosen.count ? `${chosen.count} places here` : CATEGORY_LABELS[chosen.category]}
          onClose={() => setChosen(null)}
        >
          {chosen.count ? (
            <SpotList
              bbox={chosen.bbox}
              query={query}
              location={location}
              clock={clock}
              onOpen={handleOpen}
            />
          ) : (
            <PinPreview id={chosen.id} location={location} clock={clock} onOpen={handleOpen} />
          )}
        </Sheet>
      )}
    </View>
  );
}

MapScreen.propTypes = { navigation: PropTypes.object.isRequired };
