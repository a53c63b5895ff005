import { COUNTRY_BOX, PROVINCES, closestTown, isInBox } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { usePlaceStore } from '../../stores/placeStore';
import { ZOOMS } from '../../utils/mapCamera';
import Button from '../ui/Button';
import TextField from '../ui/TextField';
import ChoiceField from './ChoiceField';
import PinPicker from './PinPicker';

const PROVINCE_OPTIONS = Object.fromEntries(PROVINCES.map((name) => [name, name]));
const WHOLE_COUNTRY = { lat: -29, lng: 24.5, zoom: 5 };

/** `field(name)` gives a text field's value, error and change handler. */
export default function PlaceFields({ form, field, onChange }) {
  const location = usePlaceStore((state) => state.location);
  const [isPlacing, setPlacing] = useState(false);
  const pin = { lat: Number(form.lat), lng: Number(form.lng) };
  const hasPin = isInBox(pin, COUNTRY_BOX);
  const start = hasPin
    ? { ...pin, zoom: ZOOMS.suburb }
    : location
      ? { ...location, zoom: ZOOMS.town }
      : WHOLE_COUNTRY;

  function handlePlace(point) {
    const { name, province } = closestTown(point).town;
    onChange({ lat: point.lat.toFixed(5), lng: point.lng.toFixed(5), town: name, province });
    setPlacing(false);
  }
  /** A town and province that came from the old point are emptied, so that saving fills them from the new. */
  const coordinate = (axis) => ({
    ...field(axis),
    onChange(text) {
      const { name, province } = hasPin ? closestTown(pin).town : {};
      onChange({
        [axis]: text,
        ...(form.town === name && { town: '' }),
        ...(form.province === province && { province: null }),
      });
    },
  });
  return (
    <>
      <Button
        variant="outlined"
        icon="location"
        label={hasPin ? 'Move the pin' : 'Place the pin on the map'}
        onPress={() => setPlacing(true)}
      />
      <View className="flex-row gap-3">
        <TextField className="flex-1" label="Latitude" autoCorrect={false} {...coordinate('lat')} />
        <TextField
          className="flex-1"
          label="Longitude"
          autoCorrect={false}
          {...coordinate('lng')}
        />
      </View>
      <TextField label="Address" {...field('address')} />
      <TextField label="Town" {...field('town')} />
      <ChoiceField
        label="Province"
        options={PROVINCE_OPTIONS}
        chosen={form.province}
        error={field('province').error}
        onChange={(province) => onChange({ province })}
      />
      {isPlacing && (
        <PinPicker start={start} onPlace={handlePlace} onClose={() => setPlacing(false)} />
      )}
    </>
  );
}

PlaceFields.propTypes = {
  form: PropTypes.object.isRequired,
  field: PropTypes.func.isRequired,
  onChange: PropTypes.func.isRequired,
};
