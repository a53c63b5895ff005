import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import useLocalPhoto from '../../hooks/useLocalPhoto';
import IconButton from '../ui/IconButton';
import Photo from '../cards/Photo';

export default function PhotoRow({ photo, number, isRefused, onMoveUp, onRemove }) {
  const { uri, progress } = useLocalPhoto(photo.fileKey);
  const sending =
    progress === undefined ? 'Sent when you save' : `Sending, ${Math.round(progress * 100)}%`;
  return (
    <View className="mb-1.5 flex-row items-center gap-3">
      <View className="w-[84px] overflow-hidden rounded-[10px]">
        <Photo
          photo={photo.fileKey ? uri && { thumbUrl: uri } : photo}
          size="thumbUrl"
          ratio={3 / 2}
          iconSize={24}
        />
      </View>
      <View className="flex-1">
        <Text className="font-medium text-sm text-ink">
          {number === 1 ? 'Cover' : `Photo ${number}`}
        </Text>
        {photo.fileKey && (
          <Text className={`font-regular text-[13px] ${isRefused ? 'text-danger' : 'text-muted'}`}>
            {isRefused ? 'Refused: remove it' : sending}
          </Text>
        )}
      </View>
      <View className="flex-row">
        {number > 1 && (
          <IconButton icon="arrow-up" label={`Move photo ${number} up`} onPress={onMoveUp} />
        )}
        <IconButton icon="trash-outline" label={`Remove photo ${number}`} onPress={onRemove} />
      </View>
    </View>
  );
}

PhotoRow.propTypes = {
  photo: PropTypes.object.isRequired,
  number: PropTypes.number.isRequired,
  isRefused: PropTypes.bool,
  onMoveUp: PropTypes.func.isRequired,
  onRemove: PropTypes.func.isRequired,
};
