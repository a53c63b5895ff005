import PropTypes from 'prop-types';
import { Pressable } from 'react-native';

// react-native-web leaves these keys to the browser, which acts on them only for real links and inputs.
const KEYS_BY_ROLE = { link: 'Enter', checkbox: ' ', switch: ' ' };

/** A Pressable that a keyboard can work, whatever its role. */
export default function Control({ role, onPress, ...others }) {
  function handleKeyDown(event) {
    if (event.key !== KEYS_BY_ROLE[role]) return;
    event.preventDefault();
    onPress();
  }
  return <Pressable role={role} onPress={onPress} onKeyDown={handleKeyDown} {...others} />;
}

Control.propTypes = { role: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired };
