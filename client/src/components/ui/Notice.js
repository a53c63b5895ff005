import { useEffect } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissNotice, useNoticeStore } from '../../stores/noticeStore';
import Button from './Button';

const SHOWN_MS = 6000;
const ABOVE_TAB_BAR = 64;

export default function Notice() {
  const { notice } = useNoticeStore();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const timer = notice && setTimeout(dismissNotice, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;

  const handleAction = () => {
    dismissNotice();
    notice.action.onPress();
  };
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className="absolute inset-x-4 min-h-11 flex-row items-center gap-3 rounded-xl bg-header px-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <Text pointerEvents="none" className="flex-1 py-2 font-medium text-sm text-white">
        {notice.text}
      </Text>
      {notice.action && (
        <Button variant="link" label={notice.action.label} onPress={handleAction} />
      )}
    </View>
  );
}
