import PropTypes from 'prop-types';
import { View } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';

/** Skeleton cards while a reply is awaited, or a way to try again when it failed. */
export default function Pending({ cards = 3, hasFailed, onRetry }) {
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="We couldn't load this"
        hint="Check your signal, then try again."
      >
        <Button label="Try again" onPress={() => onRetry()} />
      </EmptyState>
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3 p-4">
      {Array.from({ length: cards }, (_, key) => (
        <View key={key} className="h-60 rounded-2xl bg-line" />
      ))}
    </View>
  );
}

Pending.propTypes = {
  cards: PropTypes.number,
  hasFailed: PropTypes.bool,
  onRetry: PropTypes.func.isRequired,
};
