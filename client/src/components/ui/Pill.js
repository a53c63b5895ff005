import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Control from './Control';
import Icon from './Icon';

const LOOKS = {
  chosen: { box: 'border-brand bg-brand', text: 'text-white', tone: 'white' },
  offered: { box: 'border-accent', text: 'text-accent', tone: 'accent' },
  muted: { box: 'border-line', text: 'text-muted', tone: 'muted' },
};

export default function Pill({ label, name = label, icon, isChosen, isMuted, onPress }) {
  const { box, text, tone } = isChosen ? LOOKS.chosen : LOOKS[isMuted ? 'muted' : 'offered'];
  return (
    <Control
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      aria-label={name}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className={`flex-row items-center gap-1 rounded-[20px] border px-3.5 py-2 ${box}`}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text className={`font-medium text-[13px] ${text}`}>{label}</Text>
      </View>
    </Control>
  );
}

Pill.propTypes = {
  label: PropTypes.string.isRequired,
  name: PropTypes.string,
  icon: PropTypes.string,
  isChosen: PropTypes.bool,
  isMuted: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
