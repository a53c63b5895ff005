import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TitleBar from './TitleBar';

/** A scrolling form that stays clear of the keyboard, with an optional fixed footer. */
export default function FormPage({ title, subtitle, footer, onBack, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-form">
      <TitleBar title={title} subtitle={subtitle} onBack={onBack} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        {children}
      </ScrollView>
      <View style={{ paddingBottom: bottom }}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

FormPage.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  footer: PropTypes.node,
  onBack: PropTypes.func.isRequired,
  children: PropTypes.node,
};
