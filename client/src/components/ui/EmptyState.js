import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Icon from './Icon';

export default function EmptyState({ icon, title, hint, children }) {
  return (
    <View className="items-center gap-3 px-6 py-16">
      <Icon name={icon} size={40} />
      <Text role="heading" className="text-center font-medium text-base text-ink">
        {title}
      </Text>
      {hint && <Text className="text-center font-regular text-sm text-muted">{hint}</Text>}
      {children}
    </View>
  );
}

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  hint: PropTypes.string,
  children: PropTypes.node,
};
