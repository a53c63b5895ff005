import PropTypes from 'prop-types';
import { View } from 'react-native';
import { lookOf } from '../../theme/categories';
import { counted } from '../../utils/cards';
import { ANY_DATE, DATE_LABELS, LIST_LABELS, isOn, toggled } from '../../utils/filters';
import Button from '../ui/Button';
import DateRange from './DateRange';
import DistanceSlider from './DistanceSlider';
import Pill from '../ui/Pill';
import PillGroup from '../ui/PillGroup';
import Sheet from '../ui/Sheet';

const withCount = (label, count) => (count === undefined ? label : `${label} (${count})`);

export default function FilterSheet({ isOpen, filters, results, today, onChange, onClose }) {
  const counts = results?.counts;
  const option = (field, value, label, count) => (
    <Pill
      key={label}
      label={withCount(label, count)}
      icon={['category', 'hiddenGem'].includes(field) ? lookOf(value).icon : undefined}
      isMuted={count === 0}
      isChosen={isOn(filters, field, value)}
      onPress={() => onChange(toggled(filters, field, value))}
    />
  );
  const options = (field, labels = LIST_LABELS[field]) =>
    Object.entries(labels)
      .filter(([value]) => field !== 'tag' || counts?.tag[value] || isOn(filters, field, value))
      .map(([value, label]) => option(field, value, label, counts?.[field]?.[value]));
  const footer = (
    <View className="flex-row gap-2 px-4 pt-3">
      <Button variant="outlined" label="Clear filters" onPress={() => onChange({})} />
      <Button
        className="flex-1"
        label={results ? `Show ${counted(results.total, 'result')}` : 'Show results'}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose} footer={footer}>
      <PillGroup title="Category">
        {options('category')}
        {option('hiddenGem', true, 'Hidden gems', counts?.hiddenGem)}
      </PillGroup>
      <PillGroup title="Budget">{options('budget')}</PillGroup>
      <DistanceSlider
        radiusKm={filters.radiusKm}
        onChange={(radiusKm) => onChange({ ...filters, radiusKm })}
      />
      <PillGroup title="Date">
        <Pill
          label={withCount('Any', counts?.date?.any)}
          isChosen={!filters.date && !filters.from}
          onPress={() => onChange({ ...filters, ...ANY_DATE })}
        />
        {options('date', DATE_LABELS)}
        <Pill
          icon="calendar-outline"
          label="Pick dates"
          isChosen={Boolean(filters.from)}
          onPress={() => onChange(toggled(filters, 'from', filters.from ?? today))}
        />
      </PillGroup>
      {filters.from && (
        <DateRange
          from={filters.from}
          to={filters.to}
          today={today}
          onChange={(range) => onChange({ ...filters, ...range })}
        />
      )}
      {options('tag').length > 0 && <PillGroup title="Tags">{options('tag')}</PillGroup>}
    </Sheet>
  );
}

FilterSheet.propTypes = {
  today: PropTypes.string.isRequired,
  isOpen: PropTypes.bool.isRequired,
  filters: PropTypes.object.isRequired,
  results: PropTypes.object,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
