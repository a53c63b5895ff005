import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Control from './Control';
import Icon from './Icon';

export default function Pill({ label, name = label, icon, isChosen, onPress }) {
  return (
    <Control
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      aria-label={name}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1 rounded-[20px] border px-3.5 py-2 ${isChosen ? 'border-brand bg-brand' : 'border-accent'}`}
      >
        {icon && <Icon name={icon} size={14} tone={isChosen ? 'white' : 'accent'} />}
        <Text className={`font-medium text-[13px] ${isChosen ? 'text-white' : 'text-accent'}`}>
          {label}
        </Text>
      </View>
    </Control>
  );
}

Pill.propTypes = {
  label: PropTypes.string.isRequired,
  name: PropTypes.string,
  icon: PropTypes.string,
  isChosen: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
