import { DISCOVERY_LIMITS, isoDay, parseDay } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import DayField from '../ui/DayField';
import Field from '../ui/Field';

/** Both days lie within the coming year and in order, so the range is always one the API takes. */
export default function DateRange({ from, to, today, onChange }) {
  const max = isoDay(parseDay(today) + DISCOVERY_LIMITS.rangeDays - 1);
  return (
    <View className="flex-row flex-wrap gap-3 px-4 pt-2">
      <Field label="First day" className="grow">
        <DayField
          label="First day"
          day={from}
          min={today}
          max={max}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
      </Field>
      <Field label="Last day" className="grow">
        <DayField
          label="Last day"
          day={to}
          min={from}
          max={max}
          onChange={(day) => onChange({ to: day })}
        />
      </Field>
    </View>
  );
}

DateRange.propTypes = {
  from: PropTypes.string.isRequired,
  to: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
