import { useState } from 'react';
import { IconButton } from '../../ui/IconButton.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { ShareLinkContent } from './ShareLinkContent.js';

export function ShareLinkButton({ record, points }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        variant="square"
        icon="link-variant"
        label="Share link"
        color={record.shareId ? colors.success : colors.text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title="Share link" onClose={closeSheet}>
          <ShareLinkContent record={record} points={points} onClose={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
