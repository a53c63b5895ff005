import PropTypes from 'prop-types';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import SectionTitle from './SectionTitle';
import ThemeColours from '../theme/ThemeColours';

export default function Sheet({ title, isOpen, onClose, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent visible={isOpen} animationType="fade" onRequestClose={onClose}>
      <ThemeColours className="flex-1 items-center justify-end bg-black/50">
        <Pressable aria-hidden focusable={false} className="absolute inset-0" onPress={onClose} />
        <View
          className="max-h-[88%] w-full max-w-[560px] rounded-t-[20px] bg-card pt-2"
          style={{ paddingBottom: bottom + 16 }}
        >
          <SectionTitle title={title}>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </SectionTitle>
          <ScrollView>{children}</ScrollView>
          {footer}
        </View>
      </ThemeColours>
    </Modal>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
  footer: PropTypes.node,
  children: PropTypes.node,
};
