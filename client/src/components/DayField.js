import { dayOf, isoDay, sastInstant } from '@local-experiences/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from './Button';
import { dayLabel } from '../utils/filters';

const noonOn = (day) => new Date(sastInstant(day, '12:00'));

export default function DayField({ label, day, min, max, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const handleChange = (event, date) => {
    setOpen(false);
    onChange(isoDay(dayOf(date.getTime())));
  };
  return (
    <>
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={`${dayLabel(day)} ${day.slice(0, 4)}`}
        name={`${label}: ${dayLabel(day)}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          accessibilityLabel={label}
          value={noonOn(day)}
          minimumDate={min && noonOn(min)}
          maximumDate={max && noonOn(max)}
          timeZoneName="Africa/Johannesburg"
          onValueChange={handleChange}
          onDismiss={() => setOpen(false)}
        />
      )}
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
