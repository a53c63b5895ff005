import { View } from 'react-native';
import Button from '../components/ui/Button';
import CardRow from '../components/cards/CardRow';
import EmptyState from '../components/ui/EmptyState';
import PlainList from '../components/ui/PlainList';
import TitleBar from '../components/ui/TitleBar';
import useClock from '../hooks/useClock';
import useGoBack from '../hooks/useGoBack';
import useKeptCards from '../hooks/useKeptCards';
import useOpenDetail from '../hooks/useOpenDetail';
import { setMark, useLibrary } from '../stores/libraryStore';

export default function HiddenItemsScreen() {
  const { cards } = useKeptCards(useLibrary((library) => library.hiddenItems));
  const clock = useClock();
  const handleOpen = useOpenDetail();
  const renderRow = (card) => (
    <CardRow card={card} clock={clock} onOpen={handleOpen}>
      <Button
        className="px-3"
        variant="plain"
        label="Unhide"
        name={`Unhide ${card.title}`}
        onPress={() => setMark('hiddenItems', card.id, false)}
      />
    </CardRow>
  );
  return (
    <View className="flex-1 bg-page">
      <TitleBar title="Hidden items" onBack={useGoBack()} />
      {cards.length > 0 ? (
        <PlainList items={cards} renderRow={renderRow} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title="Nothing is hidden"
          hint="Long-press a card to hide it."
        />
      )}
    </View>
  );
}
