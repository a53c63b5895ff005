import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../../theme/layout';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SlideUp from './SlideUp';

const PANEL = { width: '100%', maxWidth: COLUMN_WIDTH, maxHeight: '88%' };

/** Its content scrolls, unless it `isFixed`. */
export default function Sheet({ title, isOpen, isFixed, onClose, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} isOpen={isOpen} className="justify-end" onClose={onClose}>
      <SlideUp style={PANEL}>
        <View
          className="shrink rounded-t-[20px] bg-card pt-2"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center justify-between pl-4 pr-2">
            <Text role="heading" numberOfLines={2} className="flex-1 font-heavy text-lg text-ink">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {isFixed ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          )}
          {footer}
        </View>
      </SlideUp>
    </Overlay>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  isOpen: PropTypes.bool.isRequired,
  isFixed: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  footer: PropTypes.node,
  children: PropTypes.node,
};
