import {
  AUDIENCE_TAGS,
  BUDGET_CEILINGS_CENTS,
  BUDGET_LABELS,
  CATEGORY_LABELS,
  CATEGORY_TAGS,
  TAG_LABELS,
  formatRand,
} from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../ui/Button';
import SwitchRow from '../ui/SwitchRow';
import TextField from '../ui/TextField';
import ChoiceField from './ChoiceField';
import DatesField from './DatesField';
import HoursField from './HoursField';
import PhotosField from './PhotosField';
import PlaceFields from './PlaceFields';
import RepeatsField from './RepeatsField';

const BUDGET_GUIDE = `By the lowest price: R up to ${formatRand(BUDGET_CEILINGS_CENTS.R)}, RR up to ${formatRand(BUDGET_CEILINGS_CENTS.RR)}, RRR above.`;

export default function EditorFields({ form, error, today, onChange, onAddPhotos }) {
  const bound = (name) => ({
    error: error?.fields?.[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const field = (name) => ({ ...bound(name), value: form[name] });
  const choice = (name) => ({ ...bound(name), chosen: form[name] });
  const offeredTags = new Set([
    ...(CATEGORY_TAGS[form.category] ?? []),
    ...AUDIENCE_TAGS,
    ...form.tags,
  ]);
  const [showsAllTags, setShowsAllTags] = useState(false);
  const tagOptions = Object.fromEntries(
    Object.entries(TAG_LABELS).filter(([tag]) => showsAllTags || offeredTags.has(tag)),
  );
  return (
    <>
      <TextField label="Title" {...field('title')} />
      <TextField multiline label="Description" {...field('description')} />
      <PhotosField form={form} error={error} onAdd={onAddPhotos} onChange={onChange} />
      <ChoiceField label="Category" options={CATEGORY_LABELS} {...choice('category')} />
      <View>
        <ChoiceField label="Tags" options={tagOptions} {...choice('tags')} />
        {!showsAllTags && (
          <Button
            className="self-start"
            variant="plain"
            label="Show all tags"
            onPress={() => setShowsAllTags(true)}
          />
        )}
      </View>
      <SwitchRow
        label="Hidden gem"
        isOn={form.isHiddenGem}
        onChange={bound('isHiddenGem').onChange}
      />
      <ChoiceField
        label="Budget"
        options={BUDGET_LABELS}
        hint={BUDGET_GUIDE}
        {...choice('budget')}
      />
      <View className="flex-row gap-3">
        <TextField
          className="flex-1"
          label="Lowest price (R)"
          inputMode="decimal"
          {...field('priceMinCents')}
        />
        <TextField
          className="flex-1"
          label="Highest price (R)"
          inputMode="decimal"
          {...field('priceMaxCents')}
        />
      </View>
      <PlaceFields form={form} field={field} onChange={onChange} />
      <TextField label="Phone" inputMode="tel" {...field('phone')} />
      <TextField
        label="Website"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...field('website')}
      />
      <HoursField hours={form.hours} {...bound('hours')} />
      <DatesField occurrences={form.occurrences} today={today} {...bound('occurrences')} />
      <RepeatsField repeats={form.repeats} today={today} {...bound('repeats')} />
    </>
  );
}

EditorFields.propTypes = {
  form: PropTypes.object.isRequired,
  error: PropTypes.object,
  today: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onAddPhotos: PropTypes.func.isRequired,
};
