import {
  WEEKDAYS_FROM_MONDAY,
  WEEKDAY_NAMES,
  WEEK_OF_MONTH_NAMES,
} from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { withoutAt } from '../../utils/lists';
import DayField from '../ui/DayField';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Pill from '../ui/Pill';
import ChoiceField from './ChoiceField';
import RowsField from './RowsField';
import TimeSpanField from './TimeSpanField';

const NEW_REPEAT = {
  week: null,
  weekday: 6,
  opens: '09:00',
  closes: '14:00',
  from: null,
  until: null,
  except: [],
};
const WEEKS = { 0: 'Every', ...WEEK_OF_MONTH_NAMES };
const WEEKDAYS = Object.fromEntries(
  WEEKDAYS_FROM_MONDAY.map((weekday) => [
    WEEKDAY_NAMES[weekday],
    WEEKDAY_NAMES[weekday].slice(0, 3),
  ]),
);
const BOUNDS = { from: 'First day', until: 'Last day' };

export default function RepeatsField({ repeats, today, error, onChange }) {
  const dayRow = (key, label, name, day, onDay, onRemove) => (
    <Field key={key} label={label}>
      <View className="flex-row">
        <DayField label={`${label}, ${name}`} day={day} onChange={onDay} />
        <IconButton
          icon="close"
          label={`Remove ${label.toLowerCase()}, ${name}`}
          tone="muted"
          onPress={onRemove}
        />
      </View>
    </Field>
  );
  const renderRow = (repeat, name, change) => (
    <>
      <ChoiceField
        options={WEEKS}
        chosen={String(repeat.week ?? 0)}
        onChange={(week) => change({ week: Number(week) || null })}
      />
      <ChoiceField
        options={WEEKDAYS}
        chosen={WEEKDAY_NAMES[repeat.weekday]}
        onChange={(day) => day && change({ weekday: WEEKDAY_NAMES.indexOf(day) })}
      />
      <TimeSpanField name={name} row={repeat} onChange={change} />
      {Object.entries(BOUNDS).map(
        ([bound, label]) =>
          repeat[bound] &&
          dayRow(
            bound,
            label,
            name,
            repeat[bound],
            (day) => change({ [bound]: day }),
            () => change({ [bound]: null }),
          ),
      )}
      {repeat.except.map((day, index) =>
        dayRow(
          `${index} of ${repeat.except.length}`,
          `Skipped day ${index + 1}`,
          name,
          day,
          (other) =>
            change({ except: repeat.except.map((own, at) => (at === index ? other : own)) }),
          () => change({ except: withoutAt(repeat.except, index) }),
        ),
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {Object.entries(BOUNDS).map(
          ([bound, label]) =>
            !repeat[bound] && (
              <Pill
                key={bound}
                icon="add"
                label={label}
                name={`${label}: add to ${name}`}
                onPress={() => change({ [bound]: today })}
              />
            ),
        )}
        <Pill
          icon="add"
          label="Skip a day"
          name={`Skip a day of ${name}`}
          onPress={() => change({ except: [...repeat.except, today] })}
        />
      </View>
    </>
  );
  return (
    <RowsField
      label="Weekly and monthly dates"
      noun="repeat"
      rows={repeats}
      newRow={NEW_REPEAT}
      error={error}
      renderRow={renderRow}
      onChange={onChange}
    />
  );
}

RepeatsField.propTypes = {
  repeats: PropTypes.array.isRequired,
  today: PropTypes.string.isRequired,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
