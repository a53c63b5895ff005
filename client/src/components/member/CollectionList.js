import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useKeptCardStore } from '../../stores/keptCardStore';
import { useLibrary } from '../../stores/libraryStore';
import { counted } from '../../utils/cards';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ItemRow from '../cards/ItemRow';
import NameDialog from './NameDialog';

export default function CollectionList({ onOpen }) {
  const collections = useLibrary((library) => library.collections);
  const kept = useKeptCardStore();
  const [isNaming, setNaming] = useState(false);
  return (
    <ScrollView contentContainerClassName="py-2">
      {collections.map(({ id, name, shareToken, experienceIds }) => (
        <ItemRow
          key={id}
          title={name}
          note={`${counted(experienceIds.length, 'item')}${shareToken ? ' · Shared' : ''}`}
          photo={kept[experienceIds[0]]?.photo}
          category={kept[experienceIds[0]]?.category}
          onPress={() => onOpen(id)}
        />
      ))}
      {collections.length === 0 && (
        <EmptyState
          icon="albums-outline"
          title="No collections yet"
          hint="Group places for a trip, a date or a weekend."
        />
      )}
      <Button
        className="m-4"
        variant="outlined"
        icon="add"
        label="New collection"
        onPress={() => setNaming(true)}
      />
      {isNaming && <NameDialog onClose={() => setNaming(false)} />}
    </ScrollView>
  );
}

CollectionList.propTypes = { onOpen: PropTypes.func.isRequired };
