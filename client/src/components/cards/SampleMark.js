import { Text } from 'react-native';

export default function SampleMark() {
  return (
    <Text className="rounded-md bg-black/60 px-1.5 py-0.5 font-medium text-[11px] text-white">
      Sample
    </Text>
  );
}
