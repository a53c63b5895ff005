import { Text } from 'react-native';

export default function SampleMark() {
  return (
    <Text className="rounded-md bg-black/60 px-2 py-1 font-medium text-xs text-white">Sample</Text>
  );
}
