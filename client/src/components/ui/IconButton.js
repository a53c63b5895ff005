import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import Icon from './Icon';

export default function IconButton({ icon, label, tone, className = '', onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Pressable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  tone: PropTypes.string,
  className: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};
