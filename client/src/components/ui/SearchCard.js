import { DISCOVERY_LIMITS } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { TextInput, View } from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import usePalette from '../../theme/usePalette';

export default function SearchCard({ label, value, onChange, onSubmit, children }) {
  const palette = usePalette();
  return (
    <View className="mt-2 overflow-hidden rounded-[10px] bg-card">
      <View className="flex-row items-center gap-2 pl-3">
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.muted}
          value={value}
          onSubmitEditing={onSubmit}
          onChangeText={onChange}
          maxLength={DISCOVERY_LIMITS.queryLength}
          autoCorrect={false}
          returnKeyType="search"
          className="min-h-12 min-w-0 flex-1 bg-card font-regular text-base text-ink web:outline-none"
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            tone="muted"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}

SearchCard.propTypes = {
  onSubmit: PropTypes.func,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  children: PropTypes.node,
};
