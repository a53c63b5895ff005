import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import Dialog from '../ui/Dialog';

/** Open while there is a `title`, which says what signing in is for. */
export default function SignInPrompt({ title, onClose }) {
  const navigation = useNavigation();
  if (!title) return null;
  const handleSignIn = () => {
    onClose();
    navigation.navigate('SignIn');
  };
  return (
    <Dialog
      isOpen
      icon="person-outline"
      title={title}
      message="What you have saved on this phone comes with you."
      confirmLabel="Sign in"
      onConfirm={handleSignIn}
      onClose={onClose}
    />
  );
}

SignInPrompt.propTypes = { title: PropTypes.string, onClose: PropTypes.func.isRequired };
