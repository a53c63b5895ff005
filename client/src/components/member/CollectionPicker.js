import PropTypes from 'prop-types';
import { useState } from 'react';
import { keepCard } from '../../stores/keptCardStore';
import { changeLibrary, useLibrary } from '../../stores/libraryStore';
import { counted } from '../../utils/cards';
import { cardShape } from '../../utils/shapes';
import Button from '../ui/Button';
import MenuRow from '../ui/MenuRow';
import NameDialog from './NameDialog';
import Sheet from '../ui/Sheet';

export default function CollectionPicker({ card, onClose }) {
  const collections = useLibrary((library) => library.collections);
  const [isNaming, setNaming] = useState(false);
  const collect = (id, isOn) => {
    keepCard(card);
    changeLibrary({ type: 'collect', id, experienceId: card.id, isOn });
  };
  return (
    <Sheet
      isOpen
      title="Add to collection"
      onClose={onClose}
      footer={<Button className="mx-4 mt-2" label="Done" onPress={onClose} />}
    >
      {collections.map(({ id, name, experienceIds }) => {
        const isIn = experienceIds.includes(card.id);
        return (
          <MenuRow
            key={id}
            label={name}
            note={counted(experienceIds.length, 'item')}
            isChecked={isIn}
            onPress={() => collect(id, !isIn)}
          />
        );
      })}
      <MenuRow icon="add" label="New collection" onPress={() => setNaming(true)} />
      {isNaming && (
        <NameDialog onNamed={(id) => collect(id, true)} onClose={() => setNaming(false)} />
      )}
    </Sheet>
  );
}

CollectionPicker.propTypes = { card: cardShape.isRequired, onClose: PropTypes.func.isRequired };
