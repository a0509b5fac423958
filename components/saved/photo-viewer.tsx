import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ModalScreen } from '@/components/ui/modal-screen';
import { COLOR } from '@/constants/tokens';

interface Props {
  title: string;
  uri: string;
  onRemove(): void;
  onClose(): void;
}

export function PhotoViewer({ title, uri, onRemove, onClose }: Props): ReactElement {
  return (
    <ModalScreen
      title={title}
      scrolls={false}
      onClose={onClose}
      footer={<Button label="Remove photo" icon="delete" variant="danger" onPress={onRemove} />}
    >
      <Image source={{ uri }} aria-label={title} accessible resizeMode="contain" style={styles.photo} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: COLOR.text },
});
