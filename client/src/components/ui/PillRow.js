import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

/** A new `resetKey` goes back to the start. */
export default function PillRow({ resetKey, children }) {
  const row = useRef(null);
  useEffect(() => {
    if (resetKey) row.current.scrollTo({ x: 0 });
  }, [resetKey]);
  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

PillRow.propTypes = { resetKey: PropTypes.string, children: PropTypes.node };
