import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import Pending from '../components/ui/Pending';
import TitleBar from '../components/ui/TitleBar';
import useGoBack from '../hooks/useGoBack';
import { restartOnLatestPage } from '../services/cachedPage';

/** A screen whose code is fetched when it is first opened, and can be tried again after failing offline. */
export default function lazyScreen(load) {
  return function LazyScreen(props) {
    const handleBack = useGoBack();
    const {
      data: Screen,
      isError,
      refetch,
    } = useQuery({
      queryKey: ['screen', useRoute().name],
      queryFn: async () => (await load()).default,
      networkMode: 'always',
      staleTime: 'static',
      retry: false,
    });
    if (Screen) return <Screen {...props} />;
    const handleRetry = async () => (await refetch()).isError && restartOnLatestPage();
    return (
      <View className="flex-1 bg-page">
        <TitleBar title={isError ? 'Offline' : 'Opening…'} onBack={handleBack} />
        <Pending hasFailed={isError} onRetry={handleRetry} />
      </View>
    );
  };
}
