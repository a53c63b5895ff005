import { STATUS_LABELS, dayOf, isoDay } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../components/ui/Button';
import Dialog from '../components/ui/Dialog';
import EmptyState from '../components/ui/EmptyState';
import Field from '../components/ui/Field';
import FormPage from '../components/ui/FormPage';
import Pending from '../components/ui/Pending';
import EditorFields from '../components/editor/EditorFields';
import useClock from '../hooks/useClock';
import useEditor from '../hooks/useEditor';
import useGoBack from '../hooks/useGoBack';
import { dismissNotice, showNotice } from '../stores/noticeStore';

const STATUS_AFTER = { publish: 'published', archive: 'archived' };

export default function EditorScreen({ navigation, route }) {
  const { id, isNew } = route.params;
  const editor = useEditor(id, Boolean(isNew));
  const [isSaving, setSaving] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const { now } = useClock();
  const handleBack = useGoBack();

  if (!editor.edit) {
    return (
      <FormPage title="Edit" onBack={handleBack}>
        {editor.isMissing ? (
          <EmptyState icon="create-outline" title="This experience is not yours to edit" />
        ) : (
          <Pending hasFailed={editor.hasFailed} onRetry={editor.refresh} />
        )}
      </FormPage>
    );
  }

  async function handleSubmit(action) {
    setSaving(true);
    const outcome = await editor.submit(action);
    setSaving(false);
    if (outcome === 'refused') return navigation.isFocused() && dismissNotice();
    if (navigation.isFocused()) handleBack();
    showNotice(
      outcome === 'sent'
        ? (STATUS_LABELS[STATUS_AFTER[action]] ?? 'Saved')
        : 'Kept on this phone, and sent as soon as it can be',
    );
  }
  function handleDiscard() {
    setDiscarding(false);
    handleBack();
    editor.discard();
  }

  const { form, updatedAt, error } = editor.edit;
  // An action that is waiting to be sent shows as taken.
  const status = STATUS_AFTER[editor.edit.action] ?? editor.edit.status;
  const isStale = error?.code === 'STALE';
  const [problem = error?.code !== 'INVALID' && error?.code && error.message] = Object.values(
    error?.fields ?? {},
  );
  const footer = (
    <View className="gap-2 border-t border-line bg-card p-3">
      {Boolean(problem) && <Field error={problem} />}
      {isStale && (
        <Button variant="outlined" label="Keep my version over theirs" onPress={editor.rebase} />
      )}
      <View className="flex-row gap-2">
        {status === 'published' ? (
          <Button
            className="grow"
            variant="outlined"
            label="Archive"
            isBusy={isSaving}
            onPress={() => handleSubmit('archive')}
          />
        ) : (
          <Button
            className="grow"
            variant="outlined"
            label={status === 'draft' ? 'Save draft' : 'Save'}
            isBusy={isSaving}
            onPress={() => handleSubmit()}
          />
        )}
        <Button
          className="grow-[2]"
          label={status === 'published' ? 'Save' : 'Publish'}
          isBusy={isSaving}
          onPress={() => handleSubmit(status === 'published' ? undefined : 'publish')}
        />
      </View>
    </View>
  );
  return (
    <FormPage
      title={updatedAt ? 'Edit' : 'New experience'}
      subtitle={`${STATUS_LABELS[status]}${editor.hasChanges ? ' · changes kept on this phone' : ''}`}
      footer={footer}
      onBack={handleBack}
    >
      <EditorFields
        form={form}
        error={error || undefined}
        today={isoDay(dayOf(now))}
        onChange={editor.change}
        onAddPhotos={editor.addPhotos}
      />
      {status === 'draft' && updatedAt && (
        <Button variant="plain" label="Archive" onPress={() => handleSubmit('archive')} />
      )}
      {editor.hasChanges && (
        <Button variant="plain" label="Discard my changes" onPress={() => setDiscarding(true)} />
      )}
      <Dialog
        isOpen={isDiscarding}
        icon="trash-outline"
        title="Discard your changes?"
        confirmLabel="Discard"
        onConfirm={handleDiscard}
        onClose={() => setDiscarding(false)}
      />
    </FormPage>
  );
}

EditorScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
