import { View } from 'react-native';

import { Sheet } from './Sheet';
import { ListRow } from '../layout/ListRow';

export function ActionSheet({ title, message, actions, onClose }) {
  return (
    <Sheet visible title={title} message={message} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            icon={action.icon}
            title={action.label}
            subtitle={action.subtitle}
            tone={action.destructive ? 'danger' : undefined}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
