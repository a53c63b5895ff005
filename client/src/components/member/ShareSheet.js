import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { useSharing } from '../../hooks/useAccount';
import { showNotice } from '../../stores/noticeStore';
import { SEND_LINK_LABEL, sendLink } from '../../utils/sendLink';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Sheet from '../ui/Sheet';

/** Opening it makes the link, if there is none. */
export default function ShareSheet({ collection, onClose }) {
  const {
    mutate: setShared,
    data,
    problem,
    isPending,
    variables: wasSharing,
  } = useSharing(collection.id);
  const [confirmation, setConfirmation] = useState();
  useEffect(() => setShared(true), [setShared]);

  const handleSend = () =>
    sendLink(collection.name, data.url).then(
      (result) => setConfirmation(result?.confirmation),
      () => setConfirmation('Select the link above to copy it'),
    );
  const handleRevoked = () => {
    onClose();
    showNotice('The link no longer works');
  };
  const handleRevoke = () => setShared(false, { onSuccess: handleRevoked });
  return (
    <Sheet isOpen title={`Share ${collection.name}`} onClose={onClose}>
      <View className="gap-3 px-4">
        <Field
          error={problem}
          hint="Anyone with the link sees this collection and your display name."
        >
          {isPending && <Text className="font-regular text-sm text-muted">One moment…</Text>}
          {data?.url && (
            <Text
              selectable
              testID="link"
              className="rounded-[10px] bg-wash p-3 font-regular text-sm text-ink"
            >
              {data.url}
            </Text>
          )}
        </Field>
        {confirmation && (
          <Text role="alert" className="font-medium text-sm text-open">
            {confirmation}
          </Text>
        )}
        {problem && (
          <Button label="Try again" onPress={wasSharing ? () => setShared(true) : handleRevoke} />
        )}
        {data?.url && (
          <Button icon="share-social-outline" label={SEND_LINK_LABEL} onPress={handleSend} />
        )}
        {data?.url && <Button variant="outlined" label="Stop sharing" onPress={handleRevoke} />}
      </View>
    </Sheet>
  );
}

ShareSheet.propTypes = {
  collection: PropTypes.object.isRequired,
  onClose: PropTypes.func.isRequired,
};
