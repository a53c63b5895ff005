import { BUDGET_LABELS, formatDistance, metresBetween, priceLine } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Linking, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import CardMarks from '../components/cards/CardMarks';
import DetailActions from '../components/detail/DetailActions';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pending from '../components/ui/Pending';
import PhotoCarousel from '../components/detail/PhotoCarousel';
import Rail from '../components/cards/Rail';
import Schedule from '../components/detail/Schedule';
import SectionTitle from '../components/ui/SectionTitle';
import StatusRow from '../components/cards/StatusRow';
import useClock from '../hooks/useClock';
import { useExperience } from '../hooks/useDiscovery';
import useGoBack from '../hooks/useGoBack';
import useOpenDetail from '../hooks/useOpenDetail';
import { openCardMenu } from '../stores/cardMenuStore';
import { usePlaceStore } from '../stores/placeStore';
import { directionsUrl } from '../utils/directionsUrl';

export default function DetailScreen({ route }) {
  const { experience, nearby, isGone, isOffline, hasFailed, refresh } = useExperience(
    route.params.id,
  );
  const location = usePlaceStore((state) => state.location);
  const clock = useClock();
  const handleOpen = useOpenDetail();
  const insets = useSafeAreaInsets();
  const handleBack = useGoBack();

  const back = (
    <View className="absolute left-3" style={{ top: insets.top + 12 }}>
      <IconButton
        icon="arrow-back"
        label="Back"
        tone="white"
        className="bg-black/60"
        onPress={handleBack}
      />
    </View>
  );
  if (!experience) {
    return (
      <View className="flex-1 bg-page pt-20">
        {isGone ? (
          <EmptyState icon="compass-outline" title="No longer available" />
        ) : (
          <Pending hasFailed={hasFailed} onRetry={refresh} />
        )}
        {back}
      </View>
    );
  }

  const { photo, photos = photo ? [photo] : [], phone, website } = experience;
  const hasDetails = 'photos' in experience;
  const budget = BUDGET_LABELS[experience.budget];
  const where = [location && formatDistance(metresBetween(location, experience)), experience.town];
  return (
    <View className="flex-1 bg-page">
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}>
        <PhotoCarousel photos={photos} category={experience.category} />
        {isOffline && <OfflineBanner />}
        <View className="gap-2 px-4 pt-4">
          <CardMarks card={experience} />
          <Text role="heading" className="font-heavy text-[22px] text-accent">
            {experience.title}
          </Text>
          <Text className="font-regular text-sm text-muted">
            {where.filter(Boolean).join(' · ')}
            {hasDetails && <Text className="font-medium text-ink"> · {priceLine(experience)}</Text>}
          </Text>
          <StatusRow
            card={experience}
            clock={clock}
            withoutHours="Hours not listed"
            price={experience.budget === 'free' && hasDetails ? '' : `Budget: ${budget}`}
          />
          <DetailActions card={experience} />
          {experience.description && (
            <Text className="font-regular text-sm leading-5 text-ink">
              {experience.description}
            </Text>
          )}
        </View>
        {experience.isSample && <Banner text="Sample listing: check details before you go" />}
        <Schedule experience={experience} clock={clock} />
        <SectionTitle title="Address" />
        <View className="gap-2.5 px-4">
          <Text className="font-regular text-sm text-ink">
            {[...new Set([experience.address, experience.town, experience.province])]
              .filter(Boolean)
              .join(', ')}
          </Text>
          <Button
            icon="navigate"
            label="Directions"
            onPress={() => Linking.openURL(directionsUrl(experience))}
          />
          <View className="flex-row gap-2">
            {phone && (
              <Button
                className="flex-1"
                variant="outlined"
                icon="call-outline"
                label="Phone"
                onPress={() => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`)}
              />
            )}
            {website && (
              <Button
                className="flex-1"
                variant="outlined"
                icon="globe-outline"
                label="Website"
                onPress={() => Linking.openURL(website)}
              />
            )}
          </View>
        </View>
        <Rail title="Nearby" cards={nearby} clock={clock} onOpen={handleOpen} />
        <Button
          className="mt-3 self-center"
          variant="plain"
          icon="eye-off-outline"
          label="Hide from my lists"
          onPress={() => openCardMenu(experience)}
        />
      </ScrollView>
      {back}
    </View>
  );
}

DetailScreen.propTypes = {
  route: PropTypes.object.isRequired,
};
