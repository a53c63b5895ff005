import PropTypes from 'prop-types';
import { Pressable, Text } from 'react-native';
import Icon from './Icon';

const VARIANTS = {
  filled: { box: 'border border-brand bg-brand px-4', text: 'text-white', tone: 'white' },
  outlined: { box: 'border border-accent px-4', text: 'text-accent', tone: 'accent' },
  inverse: { box: 'bg-white px-8', text: 'text-brand', tone: 'brand' },
  plain: { box: '', text: 'text-accent', tone: 'accent' },
  link: { box: '', text: 'text-white underline', tone: 'white' },
};

/** `name` is what a screen reader says, when the label alone is not enough. */
export default function Button({
  label,
  name = label,
  icon,
  endIcon,
  variant = 'filled',
  isBusy,
  className = '',
  onPress,
}) {
  const { box, text, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={isBusy}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl active:opacity-70 ${box} ${isBusy ? 'opacity-60' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text className={`shrink font-medium text-sm ${text}`}>{label}</Text>
      {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
    </Pressable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  name: PropTypes.string,
  isBusy: PropTypes.bool,
  icon: PropTypes.string,
  endIcon: PropTypes.string,
  variant: PropTypes.string,
  className: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
