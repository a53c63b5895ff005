import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Photo from './Photo';

export default function PhotoCarousel({ photos, category }) {
  const [width, setWidth] = useState(0);
  if (photos.length === 0) return <Photo size="cardUrl" category={category} ratio={3 / 2} />;
  return (
    <View
      className="aspect-[3/2]"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {photos.map((photo, index) => {
          const caption = [photos.length > 1 && `${index + 1} of ${photos.length}`, photo.credit]
            .filter(Boolean)
            .join(' · ');
          return (
            <View key={index} style={{ width }}>
              <Photo
                photo={photo}
                size={photo.width ? 'fullUrl' : 'cardUrl'}
                category={category}
                ratio={3 / 2}
              />
              {caption !== '' && (
                <Text className="absolute bottom-2 right-2 rounded-md bg-black/60 px-2 py-1 font-regular text-xs text-white">
                  {caption}
                </Text>
              )}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

PhotoCarousel.propTypes = {
  photos: PropTypes.array.isRequired,
  category: PropTypes.string.isRequired,
};
