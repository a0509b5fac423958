import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { DeletePointDialog } from '@/components/saved/delete-point-dialog';
import { PointFields } from '@/components/saved/point-fields';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ModalScreen } from '@/components/ui/modal-screen';
import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import { hasChanges } from '@/lib/saved/draft';

export function PointEditorScreen(): ReactElement | null {
  const { editor } = useRuntime().customPoints;
  const { draft, busy, failure } = useStore(editor);
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  if (!draft) return null;

  const ask = (about: typeof question): void => {
    Keyboard.dismiss();
    setQuestion(about);
  };
  const cancel = (): unknown => (hasChanges(draft) ? ask('discard') : editor.cancel());
  const disabled = busy !== null;

  return (
    <>
      <ModalScreen
        title={draft.isNew ? 'New custom point' : 'Custom point'}
        onClose={cancel}
        footer={
          <>
            {failure && <Notice light="red" text={failure} />}
            <ButtonRow>
              {!draft.isNew && (
                <Button label="Delete" variant="danger" disabled={disabled} onPress={() => ask('delete')} />
              )}
              <Button label="Cancel" variant="outlined" onPress={cancel} />
              <Button label="Save" disabled={disabled} onPress={editor.save} />
            </ButtonRow>
          </>
        }
      >
        <PointFields point={draft.point} />
      </ModalScreen>
      {question === 'discard' && (
        <ConfirmDialog
          title={draft.isNew ? 'Discard this point?' : 'Discard your changes?'}
          message="What you have entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={editor.cancel}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'delete' && (
        <DeletePointDialog
          point={draft.opened}
          onConfirm={editor.deletePoint}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
