import PropTypes from 'prop-types';
import { TextInput } from 'react-native';
import usePalette from '../../theme/usePalette';
import Field from './Field';

/** Other props go to the TextInput. `name` is what a screen reader says, when the label alone is not enough. */
export default function TextField({
  label,
  name = label,
  error,
  hint,
  className,
  multiline,
  onChange,
  ...input
}) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <TextInput
        aria-label={name}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={usePalette().muted}
        onChangeText={onChange}
        className={`min-w-0 rounded-[10px] border bg-card px-3 py-2 font-regular text-base text-ink ${multiline ? 'min-h-28' : 'min-h-11'} ${error ? 'border-danger' : 'border-muted'}`}
        {...input}
      />
    </Field>
  );
}

TextField.propTypes = {
  label: PropTypes.string,
  name: PropTypes.string,
  error: PropTypes.string,
  hint: PropTypes.string,
  className: PropTypes.string,
  multiline: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
