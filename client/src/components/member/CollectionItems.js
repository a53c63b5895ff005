import PropTypes from 'prop-types';
import { Suspense, lazy, useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { changeLibrary } from '../../stores/libraryStore';
import { idOf } from '../../utils/cards';
import { moved } from '../../utils/lists';
import { clockShape } from '../../utils/shapes';
import CardRow from '../cards/CardRow';
import IconButton from '../ui/IconButton';
import MenuRow from '../ui/MenuRow';
import PlainList from '../ui/PlainList';
import Sheet from '../ui/Sheet';

const ReorderableList = lazy(() => import('../ui/ReorderableList'));

/** A collection's rows. Each has a menu, which also reorders for those who cannot drag. */
export default function CollectionItems({ id, cards, clock, onOpen }) {
  const [chosen, setChosen] = useState(null);
  const renderRow = useCallback(
    (card, handle) => (
      <CardRow card={card} clock={clock} onOpen={onOpen}>
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${card.title}`}
          tone="muted"
          onPress={() => setChosen(card)}
        />
        {handle}
      </CardRow>
    ),
    [clock, onOpen],
  );
  const ids = cards.map(idOf);
  const place = ids.indexOf(chosen?.id);
  const handleReorder = (experienceIds) => changeLibrary({ type: 'reorder', id, experienceIds });
  const handleMove = (step) => {
    handleReorder(moved(ids, place, place + step));
    setChosen(null);
  };
  const handleRemove = () => {
    changeLibrary({ type: 'collect', id, experienceId: chosen.id, isOn: false });
    setChosen(null);
  };

  const plainList = <PlainList items={cards} renderRow={renderRow} />;
  return (
    <>
      <ErrorBoundary fallback={plainList}>
        <Suspense fallback={plainList}>
          <ReorderableList items={cards} renderRow={renderRow} onReorder={handleReorder} />
        </Suspense>
      </ErrorBoundary>
      {place !== -1 && (
        <Sheet isOpen title={chosen.title} onClose={() => setChosen(null)}>
          {place > 0 && <MenuRow icon="arrow-up" label="Move up" onPress={() => handleMove(-1)} />}
          {place < ids.length - 1 && (
            <MenuRow icon="arrow-down" label="Move down" onPress={() => handleMove(1)} />
          )}
          <MenuRow icon="trash-outline" label="Remove from collection" onPress={handleRemove} />
        </Sheet>
      )}
    </>
  );
}

CollectionItems.propTypes = {
  id: PropTypes.string.isRequired,
  cards: PropTypes.array.isRequired,
  clock: clockShape.isRequired,
  onOpen: PropTypes.func.isRequired,
};
