import { MEMBER_LIMITS } from '@local-experiences/domain';
import { randomUUID } from 'expo-crypto';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { changeLibrary } from '../../stores/libraryStore';
import Dialog from '../ui/Dialog';
import TextField from '../ui/TextField';

/** Names a new collection, or renames the one given. Calls `onNamed` with its id. */
export default function NameDialog({ collection, onNamed, onClose }) {
  const [name, setName] = useState(collection?.name ?? '');
  const [error, setError] = useState();
  function handleSave() {
    if (!name.trim()) return setError('Enter a name');
    const id = collection?.id ?? randomUUID();
    onClose();
    if (changeLibrary({ type: 'nameCollection', id, name: name.trim() })) onNamed?.(id);
  }
  return (
    <Dialog
      isOpen
      title={collection ? 'Rename collection' : 'New collection'}
      confirmLabel={collection ? 'Save' : 'Create'}
      onConfirm={handleSave}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Collection name"
        value={name}
        error={error}
        maxLength={MEMBER_LIMITS.collectionName}
        onChange={setName}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}

NameDialog.propTypes = {
  collection: PropTypes.object,
  onNamed: PropTypes.func,
  onClose: PropTypes.func.isRequired,
};
