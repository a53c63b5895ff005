import { STATUSES, STATUS_LABELS } from '@local-experiences/domain';
import { FlashList } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import ItemRow from '../components/cards/ItemRow';
import ListEnd from '../components/ui/ListEnd';
import OfflineBanner from '../components/ui/OfflineBanner';
import Pending from '../components/ui/Pending';
import Pill from '../components/ui/Pill';
import PillRow from '../components/ui/PillRow';
import SearchCard from '../components/ui/SearchCard';
import TitleBar from '../components/ui/TitleBar';
import useCuratorItems from '../hooks/useCuratorItems';
import useGoBack from '../hooks/useGoBack';
import useSettled from '../hooks/useSettled';
import { idOf, summaryOf } from '../utils/cards';

const TYPING_PAUSE_MS = 250;

const describeEdit = ({ isQueued, error }) =>
  isQueued
    ? 'Waiting to be sent'
    : error?.message
      ? `Not saved: ${error.message}`
      : 'Unsaved changes';

export default function CuratorScreen({ navigation }) {
  const [status, setStatus] = useState(null);
  const [text, setText] = useState('');
  const list = useCuratorItems(status, useSettled(text.trim(), TYPING_PAUSE_MS));
  const handleBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  const openEditor = (id, isNew) => navigation.navigate('Editor', isNew ? { id, isNew } : { id });

  if (list.isRefused) {
    return (
      <View className="flex-1 bg-page">
        <TitleBar title="Curator console" onBack={handleBack} />
        <EmptyState
          icon="person-outline"
          title="For curators only"
          hint="Sign in with a curator's account from Profile."
        />
      </View>
    );
  }
  const unsent = list.edits.map((edit) => (
    <ItemRow
      key={edit.id}
      title={edit.form.title || 'Untitled'}
      note={describeEdit(edit)}
      category={edit.form.category}
      photo={edit.form.photos.find((photo) => photo.thumbUrl)}
      onPress={() => openEditor(edit.id, !edit.updatedAt)}
    />
  ));
  const renderItem = ({ item }) => (
    <ItemRow
      title={item.title}
      note={[STATUS_LABELS[item.status], summaryOf(item)].filter(Boolean).join(' · ')}
      photo={item.photos[0]}
      category={item.category}
      onPress={() => openEditor(item.id)}
    />
  );
  const empty = list.isLoaded ? (
    <EmptyState
      icon="create-outline"
      title="Nothing here"
      hint="Add an experience, or try another name or status."
    />
  ) : (
    <Pending cards={1} hasFailed={list.hasFailed} onRetry={list.refresh} />
  );
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <TitleBar
        title="Curator console"
        onBack={handleBack}
        actions={
          <IconButton
            icon="add"
            label="New experience"
            tone="brand"
            className="bg-white"
            onPress={() => openEditor(randomUUID(), true)}
          />
        }
      >
        <SearchCard label="Search your experiences" value={text} onChange={setText} />
      </TitleBar>
      {list.isOffline && <OfflineBanner />}
      <PillRow>
        {[null, ...STATUSES].map((value) => (
          <Pill
            key={value}
            label={STATUS_LABELS[value] ?? 'All'}
            isChosen={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </PillRow>
      <FlashList
        data={list.items}
        keyExtractor={idOf}
        renderItem={renderItem}
        ListHeaderComponent={<View>{unsent}</View>}
        ListEmptyComponent={unsent.length === 0 ? empty : null}
        ListFooterComponent={<ListEnd nextPage={list.nextPage} />}
        onEndReached={list.nextPage?.load}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

CuratorScreen.propTypes = { navigation: PropTypes.object.isRequired };
