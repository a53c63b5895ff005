import { useState } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../hooks/useAccount';
import useMark from '../../hooks/useMark';
import useThumbsCount from '../../hooks/useThumbsCount';
import { cardShape } from '../../utils/shapes';
import Button from '../ui/Button';
import CollectionPicker from '../member/CollectionPicker';
import SignInPrompt from '../member/SignInPrompt';

export default function DetailActions({ card }) {
  const profile = useProfile();
  const heart = useMark('saves', card);
  const thumb = useMark('thumbs', card);
  const count = useThumbsCount(card);
  const [prompt, setPrompt] = useState(null);
  const [isCollecting, setCollecting] = useState(false);
  const variantFor = ({ isOn }) => (isOn ? 'filled' : 'outlined');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={variantFor(thumb)}
        icon={thumb.isOn ? 'thumbs-up' : 'thumbs-up-outline'}
        label={String(count)}
        name={`${thumb.isOn ? 'Remove thumbs up' : 'Thumbs up'}, ${count}`}
        onPress={profile ? thumb.toggle : () => setPrompt('Sign in to give a thumbs-up')}
      />
      <Button
        className="grow"
        variant={variantFor(heart)}
        icon={heart.isOn ? 'heart' : 'heart-outline'}
        label={heart.isOn ? 'Saved' : 'Save'}
        name={`${heart.isOn ? 'Unsave' : 'Save'} ${card.title}`}
        onPress={heart.toggle}
      />
      <Button
        className="grow"
        variant="outlined"
        icon="albums-outline"
        label="Add to collection"
        onPress={() => setCollecting(true)}
      />
      <SignInPrompt title={prompt} onClose={() => setPrompt(null)} />
      {isCollecting && <CollectionPicker card={card} onClose={() => setCollecting(false)} />}
    </View>
  );
}

DetailActions.propTypes = { card: cardShape.isRequired };
