import {
  comingDates,
  describeDate,
  describeRepeat,
  hoursTable,
  toTimetable,
} from '@local-experiences/domain';
import { Text, View } from 'react-native';
import DateBadge from '../cards/DateBadge';
import SectionTitle from '../ui/SectionTitle';
import { cardShape, clockShape } from '../../utils/shapes';

const DATES_SHOWN = 5;

export default function Schedule({ experience, clock }) {
  const { now } = clock;
  const dates = comingDates(toTimetable(experience), now, DATES_SHOWN);
  const days = hoursTable(experience.hours, now, clock);
  return (
    <>
      {dates.length > 0 && <SectionTitle title="Next dates" />}
      {dates.length > 0 &&
        experience.repeats.map((repeat, index) => (
          <Text key={index} className="mb-2 px-4 font-regular text-sm text-muted">
            {describeRepeat(repeat, now, clock)}
          </Text>
        ))}
      {dates.map((date) => (
        <View
          key={`${date.start}-${date.end}`}
          className="mx-4 mb-2 flex-row items-center gap-2 border-l-[3px] border-accent"
        >
          <DateBadge instant={date.start} />
          <Text className="shrink font-regular text-sm text-ink">
            {describeDate(date, now, clock)}
          </Text>
        </View>
      ))}
      {days.length > 0 && <SectionTitle title="Hours" />}
      {days.map(({ name, times, isToday }) => {
        const style = `text-sm ${isToday ? 'font-medium text-ink' : 'font-regular text-muted'}`;
        return (
          <View
            key={name}
            className="mx-4 flex-row justify-between gap-4 border-b border-line py-1.5"
          >
            <Text className={style}>{name}</Text>
            <Text className={`shrink text-right ${style}`}>{times.join(', ') || 'Closed'}</Text>
          </View>
        );
      })}
    </>
  );
}

Schedule.propTypes = { experience: cardShape.isRequired, clock: clockShape.isRequired };
