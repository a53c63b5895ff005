import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Control from './Control';

export default function SwitchRow({ label, hint, isOn, onChange }) {
  return (
    <Control
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View className="flex-1">
        <Text className="font-medium text-sm text-ink">{label}</Text>
        {hint && <Text className="font-regular text-[13px] text-muted">{hint}</Text>}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 ${isOn ? 'items-end border-accent bg-accent px-0.5' : 'items-start border-muted px-1.5'}`}
      >
        <View className={`rounded-full ${isOn ? 'h-6 w-6 bg-page' : 'h-4 w-4 bg-muted'}`} />
      </View>
    </Control>
  );
}

SwitchRow.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  isOn: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
