import PropTypes from 'prop-types';
import { tidyTime } from '../../utils/editorForm';
import TextField from '../ui/TextField';

export default function TimeField({ name, time, onChange }) {
  return (
    <TextField
      name={name}
      className="w-[76px]"
      inputMode="numeric"
      placeholder="09:00"
      maxLength={5}
      value={time}
      onChange={onChange}
      onBlur={() => tidyTime(time) !== time && onChange(tidyTime(time))}
    />
  );
}

TimeField.propTypes = {
  name: PropTypes.string.isRequired,
  time: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
