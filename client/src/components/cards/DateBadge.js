import { calendarParts, dayOf } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';

export default function DateBadge({ instant, className = '' }) {
  const { day, month } = calendarParts(dayOf(instant));
  return (
    <View className={`min-w-10 items-center px-1.5 py-1 ${className}`}>
      <Text className="font-heavy text-base leading-5 text-accent">{day}</Text>
      <Text className="font-medium text-[10px] uppercase text-accent">{month}</Text>
    </View>
  );
}

DateBadge.propTypes = { instant: PropTypes.number.isRequired, className: PropTypes.string };
