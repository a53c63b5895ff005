import { CATEGORY_LABELS } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Pressable, View } from 'react-native';
import CategoryDisc from '../cards/CategoryDisc';
import Photo from '../cards/Photo';
import PhotoCaption from '../cards/PhotoCaption';

export default function CategoryTiles({ tiles, onChoose }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2.5 px-4 pb-4">
      {tiles.map(({ category, count, photo }) => (
        <Pressable
          key={category ?? 'gems'}
          role="button"
          onPress={() => onChoose(category ? { category: [category] } : { hiddenGem: true })}
          className="w-[48.5%] overflow-hidden rounded-[14px] active:opacity-80"
        >
          <Photo photo={photo} size="thumbUrl" category={category} ratio={3 / 2} />
          <PhotoCaption
            title={CATEGORY_LABELS[category] ?? 'Hidden gems'}
            note={String(count)}
            isSmall
          />
          {photo && <CategoryDisc category={category} className="absolute left-2 top-2" />}
        </Pressable>
      ))}
    </View>
  );
}

CategoryTiles.propTypes = {
  tiles: PropTypes.array.isRequired,
  onChoose: PropTypes.func.isRequired,
};
