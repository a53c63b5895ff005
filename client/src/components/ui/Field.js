import PropTypes from 'prop-types';
import { Text, View } from 'react-native';

/** A form's label and error around its control. */
export default function Field({ label, error, hint, className = '', children }) {
  return (
    <View className={`gap-1 ${className}`}>
      {label && <Text className="font-medium text-[13px] uppercase text-muted">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" className="font-medium text-[13px] text-danger">
          {error}
        </Text>
      )}
      {hint && <Text className="font-regular text-xs text-muted">{hint}</Text>}
    </View>
  );
}

Field.propTypes = {
  label: PropTypes.string,
  error: PropTypes.string,
  hint: PropTypes.string,
  className: PropTypes.string,
  children: PropTypes.node,
};
