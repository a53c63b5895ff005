import { randomUUID } from 'expo-crypto';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/ui/Button';
import CardRow from '../components/cards/CardRow';
import EmptyState from '../components/ui/EmptyState';
import Pending from '../components/ui/Pending';
import PlainList from '../components/ui/PlainList';
import SignInPrompt from '../components/member/SignInPrompt';
import TitleBar from '../components/ui/TitleBar';
import { useProfile } from '../hooks/useAccount';
import useClock from '../hooks/useClock';
import useGoBack from '../hooks/useGoBack';
import useOpenDetail from '../hooks/useOpenDetail';
import useShared from '../hooks/useShared';
import { keepCards } from '../stores/keptCardStore';
import { changeLibrary } from '../stores/libraryStore';
import { showNotice } from '../stores/noticeStore';
import { usePlaceStore } from '../stores/placeStore';
import { counted, idOf, measuredFrom } from '../utils/cards';

export default function SharedCollectionScreen({ navigation, route }) {
  const { shared, isRevoked, hasFailed, refresh } = useShared(route.params.token);
  const location = usePlaceStore((state) => state.location);
  const profile = useProfile();
  const [prompt, setPrompt] = useState(null);
  const clock = useClock();
  const handleOpen = useOpenDetail();
  const { bottom } = useSafeAreaInsets();

  function handleSaveCopy() {
    if (!profile) return setPrompt('Sign in to save a copy');
    const copy = { id: randomUUID(), name: shared.name, experienceIds: shared.items.map(idOf) };
    keepCards(shared.items);
    if (!changeLibrary({ type: 'merge', additions: { collections: [copy] } })) return;
    navigation.replace('Collection', { id: copy.id });
    showNotice('Saved to your collections');
  }
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <TitleBar
        title={shared?.name ?? 'Shared collection'}
        subtitle={
          shared
            ? `Shared by ${shared.ownerName} · ${counted(shared.items.length, 'item')}`
            : undefined
        }
        onBack={useGoBack()}
      />
      {isRevoked && (
        <EmptyState
          icon="albums-outline"
          title="No longer shared"
          hint="Ask the sender for a new link."
        />
      )}
      {!shared && !isRevoked && <Pending hasFailed={hasFailed} onRetry={refresh} />}
      {shared && (
        <>
          <PlainList
            items={shared.items}
            renderRow={(card) => (
              <CardRow card={measuredFrom(location, card)} clock={clock} onOpen={handleOpen} />
            )}
          />
          <Button
            className="m-4"
            icon="albums-outline"
            label="Save a copy"
            onPress={handleSaveCopy}
          />
        </>
      )}
      <SignInPrompt title={prompt} onClose={() => setPrompt(null)} />
    </View>
  );
}

SharedCollectionScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
