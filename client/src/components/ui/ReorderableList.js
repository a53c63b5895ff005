import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { idOf } from '../../utils/cards';
import Icon from './Icon';

/** `renderRow(item, handle)` places the handle by which its row is dragged. */
export default function ReorderableList({ items, renderRow, onReorder }) {
  const scrollView = useAnimatedRef();
  const renderItem = useCallback(
    ({ item }) =>
      renderRow(
        item,
        <Sortable.Handle>
          <View
            testID="drag-handle"
            className="h-11 w-11 items-center justify-center web:cursor-grab web:touch-none"
          >
            <Icon name="reorder-three" size={24} tone="muted" />
          </View>
        </Sortable.Handle>,
      ),
    [renderRow],
  );
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollView}>
        <Sortable.Grid
          customHandle
          data={items}
          keyExtractor={idOf}
          renderItem={renderItem}
          scrollableRef={scrollView}
          activeItemScale={1.02}
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          overDrag="vertical"
          onDragEnd={({ data }) => onReorder(data.map(idOf))}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

ReorderableList.propTypes = {
  items: PropTypes.array.isRequired,
  renderRow: PropTypes.func.isRequired,
  onReorder: PropTypes.func.isRequired,
};
