import PropTypes from 'prop-types';
import { View } from 'react-native';
import Button from './Button';
import Pill from './Pill';
import PillGroup from './PillGroup';
import RadiusPills from './RadiusPills';
import Sheet from './Sheet';
import { DATE_LABELS, LIST_LABELS, isOn, toggled } from '../utils/filters';

const RADII_KM = [1, 2, 5, 10, 20, 25, 50, 100, 200];

export default function FilterSheet({ isOpen, filters, results, onChange, onClose }) {
  const counts = results?.counts;
  const option = (field, value, label, count) => (
    <Pill
      key={label}
      label={counts ? `${label} ${count ?? 0}` : label}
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
        label={
          results ? `Show ${results.total} result${results.total === 1 ? '' : 's'}` : 'Show results'
        }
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
      <PillGroup title="Distance">
        <RadiusPills
          steps={RADII_KM}
          radiusKm={filters.radiusKm}
          onChoose={(radiusKm) => onChange({ ...filters, radiusKm })}
        />
      </PillGroup>
      <PillGroup title="Date">{options('date', DATE_LABELS)}</PillGroup>
      <PillGroup title="Tags">{options('tag')}</PillGroup>
    </Sheet>
  );
}

FilterSheet.propTypes = {
  isOpen: PropTypes.bool.isRequired,
  filters: PropTypes.object.isRequired,
  results: PropTypes.object,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
