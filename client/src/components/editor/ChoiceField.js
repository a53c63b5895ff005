import PropTypes from 'prop-types';
import { View } from 'react-native';
import Field from '../ui/Field';
import Pill from '../ui/Pill';

/** Pills for `{value: label}`. `chosen` is one value, or a list when several may be on. */
export default function ChoiceField({ label, options, chosen, error, hint, onChange }) {
  const toggled = (value, isOn) => {
    if (Array.isArray(chosen))
      return isOn ? chosen.filter((other) => other !== value) : [...chosen, value];
    return isOn ? null : value;
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <View className="flex-row flex-wrap gap-x-2">
        {Object.entries(options).map(([value, name]) => {
          const isOn = [chosen].flat().includes(value);
          return (
            <Pill
              key={value}
              label={name}
              isChosen={isOn}
              onPress={() => onChange(toggled(value, isOn))}
            />
          );
        })}
      </View>
    </Field>
  );
}

ChoiceField.propTypes = {
  label: PropTypes.string,
  options: PropTypes.object.isRequired,
  chosen: PropTypes.oneOfType([PropTypes.string, PropTypes.array]),
  error: PropTypes.string,
  hint: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
