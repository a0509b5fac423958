import { useState, type ReactElement } from 'react';

import { storageFailure } from '@/lib/db/faults';
import { nameProblem } from '@/lib/format/name';

import { Button } from './button';
import { Dialog } from './dialog';
import { TextField } from './text-field';

interface Props {
  title: string;
  initialName?: string;
  /** If it rejects, the dialog stays open with what was typed and says why. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({ title, initialName = '', onSave, onClose }: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<string | null>(null);
  const [saving, setSaving] = useState(false);

  function save(): void {
    const found = nameProblem(name);
    setProblem(found);
    if (found || saving) return;
    setSaving(true);
    onSave(name.trim()).then(onClose, (error: unknown) => {
      setSaving(false);
      setProblem(`Couldn’t save. ${storageFailure(error)}`);
    });
  }

  return (
    <Dialog
      typing
      title={title}
      onClose={onClose}
      buttons={[
        <Button key="cancel" label="Cancel" variant="outlined" onPress={onClose} />,
        <Button key="save" label="Save" onPress={save} disabled={saving} />,
      ]}
    >
      <TextField
        label="Name"
        value={name}
        error={problem}
        onChangeText={setName}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
