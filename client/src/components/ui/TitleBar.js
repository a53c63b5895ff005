import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Header from './Header';
import IconButton from './IconButton';

/** A header with a title, a way back if there is `onBack`, and actions at its end. */
export default function TitleBar({ title, subtitle, onBack, actions, children }) {
  return (
    <Header>
      <View className={`flex-row items-center ${onBack ? '-ml-3' : ''}`}>
        {onBack && <IconButton icon="arrow-back" label="Back" tone="white" onPress={onBack} />}
        <View className="flex-1">
          <Text role="heading" numberOfLines={2} className="font-heavy text-[26px] text-white">
            {title}
          </Text>
          {subtitle && <Text className="font-regular text-[13px] text-white">{subtitle}</Text>}
        </View>
        {actions}
      </View>
      {children}
    </Header>
  );
}

TitleBar.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  onBack: PropTypes.func,
  actions: PropTypes.node,
  children: PropTypes.node,
};
