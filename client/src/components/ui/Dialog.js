import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import Button from './Button';
import Icon from './Icon';
import Overlay from './Overlay';

export default function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  isOpen,
  isBusy,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Overlay label={title} isOpen={isOpen} className="justify-center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="max-h-[90%] w-[88%] max-w-[400px] grow-0 rounded-[20px] bg-card"
        contentContainerClassName="gap-3 p-5"
      >
        <View className="items-center gap-2">
          {icon && <Icon name={icon} size={48} />}
          <Text role="heading" className="text-center font-heavy text-lg text-ink">
            {title}
          </Text>
          {message && (
            <Text className="text-center font-regular text-sm text-muted">{message}</Text>
          )}
        </View>
        {children}
        <View className="flex-row gap-2">
          <Button className="grow" variant="outlined" label="Cancel" onPress={onClose} />
          <Button
            className="shrink grow-[2]"
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

Dialog.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  confirmLabel: PropTypes.string.isRequired,
  isOpen: PropTypes.bool.isRequired,
  isBusy: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};
