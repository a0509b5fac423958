import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { countOf } from '@/lib/format/quantity';
import type { CustomPoint } from '@/lib/saved/custom-points';

interface Props {
  point: CustomPoint;
  onConfirm(): void;
  onClose(): void;
}

export function DeletePointDialog({ point: { name, photoNames }, ...answers }: Props): ReactElement {
  const photos = photoNames.length > 0 ? ` and its ${countOf(photoNames.length, 'photo')}` : '';
  return (
    <ConfirmDialog
      title="Delete this point?"
      message={`“${name}”${photos} will be deleted for good.`}
      confirmLabel="Delete"
      {...answers}
    />
  );
}
