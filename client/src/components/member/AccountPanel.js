import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccount';
import { useLibraryStore } from '../../stores/libraryStore';
import { counted } from '../../utils/cards';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import Field from '../ui/Field';
import SectionTitle from '../ui/SectionTitle';

export default function AccountPanel({ onSignIn }) {
  const { profile, ownerId } = useLibraryStore();
  const { signOut, unsentCount } = useSignOut();
  const deletion = useDeleteAccount();
  const [question, setQuestion] = useState(null);
  const close = () => setQuestion(null);
  const handleSignOut = () => {
    close();
    signOut();
  };
  return (
    <View>
      <SectionTitle title="Account" />
      <View className="gap-3 px-4">
        <Text className="font-regular text-sm text-muted">
          {profile
            ? `Signed in as ${profile.email}`
            : ownerId
              ? 'Your session has ended. Your saves are still here; sign in again to sync them.'
              : 'Sign in to sync your saves, give thumbs-ups and share collections.'}
        </Text>
        {!profile && <Button label="Sign in" onPress={onSignIn} />}
        {ownerId && (
          <Button
            variant="outlined"
            label="Sign out"
            onPress={unsentCount > 0 ? () => setQuestion('signOut') : handleSignOut}
          />
        )}
        {profile && (
          <Button variant="plain" label="Delete account" onPress={() => setQuestion('delete')} />
        )}
      </View>
      <Dialog
        isOpen={question === 'signOut'}
        icon="cloud-offline-outline"
        title="Sign out now?"
        message={`${counted(unsentCount, 'change')} on this phone will be lost, unless you connect first.`}
        confirmLabel="Sign out anyway"
        onConfirm={handleSignOut}
        onClose={close}
      />
      <Dialog
        isOpen={question === 'delete'}
        icon="trash-outline"
        title="Delete your account?"
        message="Your hearts, collections, links, thumbs-ups, hides and drafts go with it. This cannot be undone."
        confirmLabel="Delete for good"
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: close })}
        onClose={close}
      >
        <Field error={deletion.problem} />
      </Dialog>
    </View>
  );
}

AccountPanel.propTypes = { onSignIn: PropTypes.func.isRequired };
