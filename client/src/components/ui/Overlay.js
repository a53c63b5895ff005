import PropTypes from 'prop-types';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import ThemeColours from '../../theme/ThemeColours';

/** A scrim over the app, which closes what is on it when tapped. */
export default function Overlay({ label, isOpen, className, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      visible={isOpen}
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeColours className="flex-1 bg-black/50">
        <KeyboardAvoidingView behavior="padding" className={`flex-1 items-center ${className}`}>
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </KeyboardAvoidingView>
      </ThemeColours>
    </Modal>
  );
}

Overlay.propTypes = {
  label: PropTypes.string.isRequired,
  isOpen: PropTypes.bool.isRequired,
  className: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};
