import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import CollectionList from '../components/member/CollectionList';
import HeartList from '../components/member/HeartList';
import Pill from '../components/ui/Pill';
import PillRow from '../components/ui/PillRow';
import TitleBar from '../components/ui/TitleBar';
import { useSyncOnFocus } from '../hooks/useAccount';
import useClock from '../hooks/useClock';
import useOpenDetail from '../hooks/useOpenDetail';

export default function SavedScreen({ navigation }) {
  const [segment, setSegment] = useState('Hearts');
  const clock = useClock();
  const handleOpen = useOpenDetail();
  useSyncOnFocus();
  return (
    <View className="flex-1 bg-page">
      <TitleBar title="Saved" />
      <PillRow>
        {['Hearts', 'Collections'].map((name) => (
          <Pill
            key={name}
            label={name}
            isChosen={name === segment}
            onPress={() => setSegment(name)}
          />
        ))}
      </PillRow>
      {segment === 'Hearts' ? (
        <HeartList clock={clock} onOpen={handleOpen} />
      ) : (
        <CollectionList onOpen={(id) => navigation.navigate('Collection', { id })} />
      )}
    </View>
  );
}

SavedScreen.propTypes = { navigation: PropTypes.object.isRequired };
