import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function chooseAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'info'}
          title={action.label}
          subtitle={action.description}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}
