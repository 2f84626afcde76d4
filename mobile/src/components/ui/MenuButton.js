import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A "more" button that opens a sheet of actions. Falsy entries of `actions` are skipped.
 *
 * @param {{ title: string, actions: { label: string, icon: string, description?: string,
 *   isDestructive?: boolean, isDisabled?: boolean, onPress: Function }[] }} props
 */
export function MenuButton({ title, actions, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action) {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {actions.filter(Boolean).map((action) => (
            <ListRow
              key={action.label}
              label={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              color={action.isDestructive ? 'danger' : 'text'}
              trailing={null}
              isDisabled={action.isDisabled}
              onPress={() => runAction(action)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
