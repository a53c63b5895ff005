import PropTypes from 'prop-types';
import { View } from 'react-native';
import DayField from '../ui/DayField';
import Field from '../ui/Field';
import RowsField from './RowsField';
import TimeField from './TimeField';

export default function DatesField({ occurrences, today, error, onChange }) {
  function renderRow({ start, end }, name, change) {
    const moveStart = (day) =>
      change({
        start: { ...start, day },
        end: end.day === start.day || end.day < day ? { ...end, day } : end,
      });
    return [
      ['Starts', start, moveStart, (time) => change({ start: { ...start, time } })],
      [
        'Ends',
        end,
        (day) => change({ end: { ...end, day } }),
        (time) => change({ end: { ...end, time } }),
      ],
    ].map(([label, { day, time }, onDay, onTime]) => (
      <Field key={label} label={label}>
        <View className="flex-row flex-wrap gap-2">
          <DayField label={`${label} on, ${name}`} day={day} onChange={onDay} />
          <TimeField name={`${label} at, ${name}`} time={time} onChange={onTime} />
        </View>
      </Field>
    ));
  }
  const newRow = occurrences.at(-1) ?? {
    start: { day: today, time: '09:00' },
    end: { day: today, time: '14:00' },
  };
  return (
    <RowsField
      label="Dates (SAST)"
      noun="date"
      rows={occurrences}
      newRow={newRow}
      error={error}
      renderRow={renderRow}
      onChange={onChange}
    />
  );
}

DatesField.propTypes = {
  occurrences: PropTypes.array.isRequired,
  today: PropTypes.string.isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
