import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import CollectionItems from '../components/member/CollectionItems';
import Dialog from '../components/ui/Dialog';
import EmptyState from '../components/ui/EmptyState';
import NameDialog from '../components/member/NameDialog';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pill from '../components/ui/Pill';
import PillRow from '../components/ui/PillRow';
import ShareSheet from '../components/member/ShareSheet';
import SignInPrompt from '../components/member/SignInPrompt';
import TitleBar from '../components/ui/TitleBar';
import { useProfile } from '../hooks/useAccount';
import useClock from '../hooks/useClock';
import useGoBack from '../hooks/useGoBack';
import useKeptCards from '../hooks/useKeptCards';
import useOpenDetail from '../hooks/useOpenDetail';
import { changeLibrary, useLibrary } from '../stores/libraryStore';
import { counted } from '../utils/cards';

const NO_IDS = [];

export default function CollectionScreen({ route }) {
  const { id } = route.params;
  const collection = useLibrary((library) => library.collections.find((own) => own.id === id));
  const { cards, isOffline } = useKeptCards(collection?.experienceIds ?? NO_IDS);
  const profile = useProfile();
  const [open, setOpen] = useState(null);
  const clock = useClock();
  const handleOpen = useOpenDetail();
  const handleBack = useGoBack();
  const close = () => setOpen(null);
  const handleDelete = () => {
    close();
    handleBack();
    changeLibrary({ type: 'deleteCollection', id });
  };

  if (!collection) {
    return (
      <View className="flex-1 bg-page">
        <TitleBar title="Collection" onBack={handleBack} />
        <EmptyState icon="albums-outline" title="This collection is not here any more" />
      </View>
    );
  }
  return (
    <View className="flex-1 bg-page">
      <TitleBar
        title={collection.name}
        subtitle={`${counted(cards.length, 'item')}${collection.shareToken ? ' · Shared by link' : ''}`}
        onBack={handleBack}
      />
      {isOffline && <OfflineBanner />}
      <PillRow>
        <Pill
          icon="share-social-outline"
          label="Share"
          onPress={() => setOpen(profile ? 'share' : 'signIn')}
        />
        <Pill icon="create-outline" label="Rename" onPress={() => setOpen('rename')} />
        <Pill icon="trash-outline" label="Delete" onPress={() => setOpen('delete')} />
      </PillRow>
      {cards.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title="Nothing in here yet"
          hint="Open a place and tap “Add to collection”."
        />
      ) : (
        <CollectionItems id={id} cards={cards} clock={clock} onOpen={handleOpen} />
      )}
      {open === 'share' && <ShareSheet collection={collection} onClose={close} />}
      {open === 'rename' && <NameDialog collection={collection} onClose={close} />}
      <SignInPrompt title={open === 'signIn' ? 'Sign in to share' : null} onClose={close} />
      <Dialog
        isOpen={open === 'delete'}
        icon="trash-outline"
        title={`Delete ${collection.name}?`}
        message="Its link stops working. Your hearts stay."
        confirmLabel="Delete collection"
        onConfirm={handleDelete}
        onClose={close}
      />
    </View>
  );
}

CollectionScreen.propTypes = { route: PropTypes.object.isRequired };
