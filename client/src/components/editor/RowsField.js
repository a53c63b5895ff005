import PropTypes from 'prop-types';
import { View } from 'react-native';
import { changedAt, withoutAt } from '../../utils/lists';
import Button from '../ui/Button';
import Field from '../ui/Field';

/** A list of boxed rows that can be added to and removed from. `renderRow(row, name, onChange)`. */
export default function RowsField({ label, noun, rows, newRow, error, renderRow, onChange }) {
  return (
    <Field label={label} error={error}>
      {rows.map((row, index) => (
        <View key={index} className="gap-2 rounded-[14px] border border-line bg-card px-3 pt-3">
          {renderRow(row, `${noun} ${index + 1}`, (change) =>
            onChange(changedAt(rows, index, change)),
          )}
          <Button
            className="self-end"
            variant="plain"
            label={`Remove ${noun} ${index + 1}`}
            onPress={() => onChange(withoutAt(rows, index))}
          />
        </View>
      ))}
      <Button
        variant="outlined"
        icon="add"
        label={`Add a ${noun}`}
        onPress={() => onChange([...rows, newRow])}
      />
    </Field>
  );
}

RowsField.propTypes = {
  label: PropTypes.string.isRequired,
  noun: PropTypes.string.isRequired,
  rows: PropTypes.array.isRequired,
  newRow: PropTypes.object.isRequired,
  error: PropTypes.string,
  renderRow: PropTypes.func.isRequired,
  onChange: PropTypes.func.isRequired,
};
