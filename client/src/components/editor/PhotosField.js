import { EXPERIENCE_LIMITS } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { moved, withoutAt } from '../../utils/lists';
import Button from '../ui/Button';
import Field from '../ui/Field';
import PhotoRow from './PhotoRow';

export default function PhotosField({ form, error, onAdd, onChange }) {
  const { photos, removedPhotos } = form;
  const isRefusedOneGone =
    error?.fileKey && !photos.some(({ fileKey }) => fileKey === error.fileKey);
  return (
    <Field
      label={`Photos (up to ${EXPERIENCE_LIMITS.photos})`}
      error={isRefusedOneGone ? undefined : error?.fields?.photo}
    >
      {photos.map((photo, index) => (
        <PhotoRow
          key={photo.fileKey ?? photo.storagePath}
          photo={photo}
          number={index + 1}
          isRefused={Boolean(photo.fileKey) && photo.fileKey === error?.fileKey}
          onMoveUp={() => onChange({ photos: moved(photos, index, index - 1) })}
          onRemove={() =>
            onChange({ photos: withoutAt(photos, index), removedPhotos: [...removedPhotos, photo] })
          }
        />
      ))}
      {photos.length < EXPERIENCE_LIMITS.photos && (
        <Button variant="outlined" icon="image-outline" label="Add photos" onPress={onAdd} />
      )}
    </Field>
  );
}

PhotosField.propTypes = {
  form: PropTypes.object.isRequired,
  error: PropTypes.object,
  onAdd: PropTypes.func.isRequired,
  onChange: PropTypes.func.isRequired,
};
