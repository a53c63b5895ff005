import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Control from './Control';
import Icon from './Icon';

/** With `isChecked`, a checkbox. */
export default function MenuRow({ icon, label, note, isChecked, onPress }) {
  const isCheckbox = isChecked !== undefined;
  return (
    <Control
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-wash"
    >
      <Icon name={isCheckbox ? (isChecked ? 'checkbox' : 'square-outline') : icon} size={22} />
      <View className="flex-1">
        <Text className="font-medium text-base text-ink">{label}</Text>
        {note && <Text className="font-regular text-[13px] text-muted">{note}</Text>}
      </View>
    </Control>
  );
}

MenuRow.propTypes = {
  icon: PropTypes.string,
  label: PropTypes.string.isRequired,
  note: PropTypes.string,
  isChecked: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};
