import { WEEKDAYS_FROM_MONDAY, WEEKDAY_NAMES } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Pressable, Text, View } from 'react-native';
import { changedAt, withoutAt } from '../../utils/lists';
import Field from '../ui/Field';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import TimeSpanField from './TimeSpanField';

const USUAL_TIMES = { opens: '09:00', closes: '17:00' };

export default function HoursField({ hours, error, onChange }) {
  const { opens, closes } = hours.at(-1) ?? USUAL_TIMES;
  return (
    <Field
      label="Hours"
      error={error}
      hint="A closing time at or before the opening time is on the next day."
    >
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const name = WEEKDAY_NAMES[weekday];
        return (
          <View key={weekday} className="flex-row items-start border-b border-line">
            <Pressable
              role="button"
              aria-label={`Add hours on ${name}`}
              onPress={() => onChange([...hours, { weekday, opens, closes }])}
              className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-70"
            >
              <Icon name="add" />
              <Text className="font-medium text-sm text-accent">{name.slice(0, 3)}</Text>
            </Pressable>
            <View>
              {hours.map(
                (row, index) =>
                  row.weekday === weekday && (
                    <View key={index} className="flex-row py-1">
                      <TimeSpanField
                        name={name}
                        row={row}
                        onChange={(change) => onChange(changedAt(hours, index, change))}
                      />
                      <IconButton
                        icon="close"
                        label={`Remove hours on ${name}`}
                        tone="muted"
                        onPress={() => onChange(withoutAt(hours, index))}
                      />
                    </View>
                  ),
              )}
            </View>
          </View>
        );
      })}
    </Field>
  );
}

HoursField.propTypes = {
  hours: PropTypes.array.isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
