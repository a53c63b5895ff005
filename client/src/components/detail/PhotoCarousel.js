import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import useScrollSteps from '../../hooks/useScrollSteps';
import Photo from '../cards/Photo';

/** A photo is fetched only as it is swiped into view. */
export default function PhotoCarousel({ photos, category }) {
  const [width, setWidth] = useState(0);
  const { current, furthest, scrollProps } = useScrollSteps(width);
  if (photos.length === 0) return <Photo size="cardUrl" category={category} ratio={3 / 2} />;
  const credit = photos[current]?.credit;
  return (
    <View
      className="aspect-[3/2]"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        role="group"
        aria-label={`Photo ${current + 1} of ${photos.length}`}
        tabIndex={photos.length > 1 ? 0 : -1}
        showsHorizontalScrollIndicator={false}
        {...scrollProps}
      >
        {photos.map((photo, index) => (
          <View key={index} style={{ width }}>
            <Photo
              photo={photo}
              size={photo.width ? 'fullUrl' : 'cardUrl'}
              category={category}
              ratio={3 / 2}
              isDeferred={index > furthest}
            />
          </View>
        ))}
      </ScrollView>
      <View pointerEvents="none" className="absolute inset-x-2 bottom-2 gap-1">
        {credit && (
          <Text className="self-end rounded-md bg-black/60 px-2 py-1 font-regular text-xs text-white">
            {credit}
          </Text>
        )}
        {photos.length > 1 && (
          <View className="flex-row gap-1.5 self-center rounded-full bg-black/40 p-1.5">
            {photos.map((photo, index) => (
              <View
                key={index}
                className={`h-2 w-2 rounded-full border border-white ${index === current ? 'bg-white' : ''}`}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

PhotoCarousel.propTypes = {
  photos: PropTypes.array.isRequired,
  category: PropTypes.string.isRequired,
};
