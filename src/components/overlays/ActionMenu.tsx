import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../common/ListRow';
import type { Glyph } from '../icons/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: Glyph;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** Calls `onClose` and then the chosen action's `onPress`. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            tone={isDestructive ? 'danger' : undefined}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
