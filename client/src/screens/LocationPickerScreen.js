import { BIG_CITIES, TRIP_REGIONS, searchTowns } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Icon from '../components/ui/Icon';
import Pill from '../components/ui/Pill';
import PillGroup from '../components/ui/PillGroup';
import SearchCard from '../components/ui/SearchCard';
import TitleBar from '../components/ui/TitleBar';
import useGoBack from '../hooks/useGoBack';
import useLocate from '../hooks/useLocate';
import { usePlaceStore } from '../stores/placeStore';

const REASONS = {
  denied: 'Location is off for this app, so choose a town.',
  noFix: "We couldn't find your position, so choose a town.",
  abroad: 'You seem to be outside South Africa, so choose a town.',
};
const SUGGESTIONS = 7;

export default function LocationPickerScreen({ navigation, route }) {
  const [text, setText] = useState('');
  const { location, recentTowns, chooseTown } = usePlaceStore();
  const { locate, isLocating } = useLocate();
  const towns = useMemo(() => searchTowns(text, SUGGESTIONS), [text]);
  const reason = REASONS[route.params?.reason];

  const handleBack = useGoBack();
  // A first location replaces the whole stack with the feed.
  const handleLeave = () => location && handleBack();
  const handleChoose = (town) => {
    chooseTown(town);
    handleLeave();
  };
  const handleLocate = () =>
    locate(
      {},
      {
        onSuccess: (failure) =>
          failure ? navigation.setParams({ reason: failure }) : handleLeave(),
      },
    );

  return (
    <ScrollView
      className="bg-page"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerClassName="pb-12"
    >
      <TitleBar title="Where to?" onBack={handleBack}>
        <SearchCard label="Search for a town" value={text} onChange={setText}>
          {towns.map((town) => (
            <Pressable
              key={`${town.name}${town.lat}`}
              role="button"
              onPress={() => handleChoose(town)}
              className="flex-row items-center gap-3 border-t border-line px-3 py-2 active:bg-wash"
            >
              <Icon name="location-outline" />
              <View className="shrink">
                <Text className="font-medium text-sm text-ink">{town.name}</Text>
                <Text className="font-regular text-[13px] text-muted">
                  {town.province}
                  {town.matchedAlias && ` · also ${town.matchedAlias}`}
                </Text>
              </View>
            </Pressable>
          ))}
          {text.trim() !== '' && towns.length === 0 && (
            <Text className="p-3 font-regular text-sm text-muted">
              No town by that name. Try a larger one nearby.
            </Text>
          )}
        </SearchCard>
      </TitleBar>
      {reason && <Banner text={reason} />}
      <Button
        className="mx-4 mt-4"
        variant="outlined"
        icon="locate"
        label={isLocating ? 'Finding you…' : 'Use my location'}
        onPress={handleLocate}
      />
      {Object.entries({
        Recent: recentTowns,
        'Big cities': BIG_CITIES,
        'Planning a trip?': TRIP_REGIONS,
      }).map(
        ([title, places]) =>
          places.length > 0 && (
            <PillGroup key={title} title={title}>
              {places.map((place) => (
                <Pill key={place.name} label={place.name} onPress={() => handleChoose(place)} />
              ))}
            </PillGroup>
          ),
      )}
    </ScrollView>
  );
}

LocationPickerScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
