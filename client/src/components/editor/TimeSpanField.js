import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import TimeField from './TimeField';

/** A row's `opens` and `closes`. */
export default function TimeSpanField({ name, row, onChange }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <TimeField
        name={`${name} opens`}
        time={row.opens}
        onChange={(opens) => onChange({ opens })}
      />
      <Text className="font-regular text-sm text-muted">to</Text>
      <TimeField
        name={`${name} closes`}
        time={row.closes}
        onChange={(closes) => onChange({ closes })}
      />
    </View>
  );
}

TimeSpanField.propTypes = {
  name: PropTypes.string.isRequired,
  row: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};
