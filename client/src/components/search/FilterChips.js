import { AUDIENCE_TAGS, CATEGORY_TAGS, TAG_LABELS } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';
import { activeOptions, isOn, toggled } from '../../utils/filters';

const QUICK_OPTIONS = [
  ['openNow', true, 'Open now'],
  ['date', 'weekend', 'This weekend'],
  ['budget', 'free', 'Free'],
];

/** The filters that are on, then one-tap ones, among them the tags of a single chosen category. */
export default function FilterChips({ filters, onChange, onOpenSheet, children }) {
  const categoryTags = filters.category?.length === 1 ? CATEGORY_TAGS[filters.category[0]] : [];
  const tagOptions = [...categoryTags, ...AUDIENCE_TAGS].map((tag) => [
    'tag',
    tag,
    TAG_LABELS[tag],
  ]);
  const offered = [...QUICK_OPTIONS, ...tagOptions].filter(
    ([field, value]) => !isOn(filters, field, value),
  );
  const active = activeOptions(filters);
  return (
    <PillRow resetKey={active.join()}>
      <Pill
        icon="options-outline"
        label={active.length > 0 ? `Filters (${active.length})` : 'Filters'}
        name="Filters"
        onPress={onOpenSheet}
      />
      {children}
      {[...active, ...offered].map(([field, value, label]) => {
        const isChosen = isOn(filters, field, value);
        return (
          <Pill
            key={field + value}
            label={label}
            icon={isChosen ? 'close' : undefined}
            isChosen={isChosen}
            onPress={() => onChange(toggled(filters, field, value))}
          />
        );
      })}
    </PillRow>
  );
}

FilterChips.propTypes = {
  filters: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
  children: PropTypes.node,
  onOpenSheet: PropTypes.func.isRequired,
};
