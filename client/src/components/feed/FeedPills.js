import {
  CATEGORIES,
  CATEGORY_LABELS,
  CATEGORY_TAGS,
  OCCASION_TAGS,
  TAG_LABELS,
} from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { CATEGORY_LOOKS } from '../../theme/categories';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';

/** The categories, the occasions, and a chosen category's tags. `choice` is `{category, tag}`, each one value or null. */
function FeedPills({ choice, hiddenCategories, onChange }) {
  const tagPill = (tag) => (
    <Pill
      key={tag}
      label={TAG_LABELS[tag]}
      isChosen={tag === choice.tag}
      onPress={() => onChange({ ...choice, tag: tag === choice.tag ? null : tag })}
    />
  );
  return (
    <>
      <PillRow>
        <Pill label="All" isChosen={!choice.category && !choice.tag} onPress={() => onChange({})} />
        {CATEGORIES.filter((category) => !hiddenCategories.includes(category)).map((category) => (
          <Pill
            key={category}
            label={CATEGORY_LABELS[category]}
            icon={CATEGORY_LOOKS[category].icon}
            isChosen={category === choice.category}
            onPress={() => onChange({ category })}
          />
        ))}
        {OCCASION_TAGS.map(tagPill)}
      </PillRow>
      {choice.category && (
        <PillRow key={choice.category}>{CATEGORY_TAGS[choice.category].map(tagPill)}</PillRow>
      )}
    </>
  );
}

FeedPills.propTypes = {
  choice: PropTypes.object.isRequired,
  hiddenCategories: PropTypes.array.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default memo(FeedPills);
