import PropTypes from 'prop-types';
import { View } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="What you have saved is safe."
      >
        <Button label="Back to the feed" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  );
}

CrashScreen.propTypes = { resetErrorBoundary: PropTypes.func.isRequired };
