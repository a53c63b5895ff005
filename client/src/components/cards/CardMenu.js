import { CATEGORY_LABELS } from '@local-experiences/domain';
import { closeCardMenu, useCardMenuStore } from '../../stores/cardMenuStore';
import { keepCard } from '../../stores/keptCardStore';
import { setMark } from '../../stores/libraryStore';
import { showNotice } from '../../stores/noticeStore';
import { CATEGORY_LOOKS } from '../../theme/categories';
import MenuRow from '../ui/MenuRow';
import Sheet from '../ui/Sheet';

function hide(list, value, text) {
  closeCardMenu();
  if (setMark(list, value, true))
    showNotice(text, { label: 'Undo', onPress: () => setMark(list, value, false) });
}

/** The hide options for whichever card was long-pressed. */
export default function CardMenu() {
  const { card } = useCardMenuStore();
  if (!card) return null;
  const category = CATEGORY_LABELS[card.category];
  const handleHideItem = () => {
    keepCard(card);
    hide('hiddenItems', card.id, 'Hidden from your lists');
  };
  return (
    <Sheet isOpen title={card.title} onClose={closeCardMenu}>
      <MenuRow icon="eye-off-outline" label="Hide this" onPress={handleHideItem} />
      <MenuRow
        icon={CATEGORY_LOOKS[card.category].icon}
        label="Hide category"
        note={`Everything in ${category}`}
        onPress={() => hide('hiddenCategories', card.category, `${category} hidden`)}
      />
    </Sheet>
  );
}
