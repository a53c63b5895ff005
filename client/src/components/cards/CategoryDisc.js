import PropTypes from 'prop-types';
import { View } from 'react-native';
import { lookOf } from '../../theme/categories';
import Icon from '../ui/Icon';

export default function CategoryDisc({ category, className = '' }) {
  const { colour, icon } = lookOf(category);
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-full border-2 border-white ${className}`}
      style={{ backgroundColor: colour }}
    >
      <Icon name={icon} size={16} tone="white" />
    </View>
  );
}

CategoryDisc.propTypes = { category: PropTypes.string, className: PropTypes.string };
