import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';

import Card from './Card.js';
import IconAction from './IconAction.js';
import ListRow from './ListRow.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { usePanelWidth } from '../hooks/usePanelWidth.js';

const MENU_WIDTH = 272;

/**
 * The menu of a map screen's top bar, named `label`. An item is { icon, title, isDestructive, onPress }; falsy items
 * are skipped, and without any it renders nothing.
 */
const ActionMenu = ({ label, items }) => {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const panelWidth = usePanelWidth();
  const barWidth = useIsWideLayout() ? panelWidth : panelWidth - 2 * spacing.lg;
  if (!items.some(Boolean)) return null;

  const renderItem = ({ icon, title, isDestructive, onPress }) => (
    <ListRow
      key={title}
      role="menuitem"
      icon={icon}
      title={title}
      color={isDestructive ? colors.error : undefined}
      right={null}
      onPress={() => {
        setIsOpen(false);
        onPress();
      }}
    />
  );

  return (
    <>
      <IconAction icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Portal>
          <Modal
            visible
            overlayAccessibilityLabel="Close menu"
            onDismiss={() => setIsOpen(false)}
            style={[styles.modal, { paddingLeft: spacing.lg + barWidth - MENU_WIDTH }]}
            contentContainerStyle={styles.menu}>
            <Card role="menu" aria-label={label}>
              {compact(items).map(renderItem)}
            </Card>
          </Modal>
        </Portal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-start', alignItems: 'flex-start', paddingVertical: spacing.lg },
  menu: { width: MENU_WIDTH, marginTop: sizes.touchTarget, borderRadius: radii.lg },
});

export default ActionMenu;
