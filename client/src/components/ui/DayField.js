import { dayOf, isoDay, sastInstant } from '@local-experiences/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { dayLabel } from '../../utils/filters';
import Button from './Button';

const noonOn = (day) => new Date(sastInstant(day, '12:00'));

export default function DayField({ label, day, min, max, onChange }) {
  const [picker, setPicker] = useState(null);
  const latestOnChange = useRef();
  useEffect(() => {
    latestOnChange.current = onChange;
  });
  // Made once on opening: on Android, any new prop sets the open dialog back to its first day.
  const handleOpen = () =>
    setPicker(
      <DateTimePicker
        accessibilityLabel={label}
        value={noonOn(day)}
        minimumDate={min && noonOn(min)}
        maximumDate={max && noonOn(max)}
        timeZoneName="Africa/Johannesburg"
        onValueChange={(event, date) => {
          setPicker(null);
          latestOnChange.current(isoDay(dayOf(date.getTime())));
        }}
        onDismiss={() => setPicker(null)}
      />,
    );
  return (
    <>
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={`${dayLabel(day)} ${day.slice(0, 4)}`}
        name={`${label}: ${dayLabel(day)}`}
        onPress={handleOpen}
      />
      {picker}
    </>
  );
}

DayField.propTypes = {
  label: PropTypes.string.isRequired,
  day: PropTypes.string.isRequired,
  min: PropTypes.string,
  max: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
